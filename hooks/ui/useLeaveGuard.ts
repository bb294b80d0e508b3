import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

export interface LeaveGuard {
  /** The admin tried to leave with something typed, and has to say whether to. */
  isAsking: boolean;
  stay: () => void;
  discard: () => void;
  /** Leaves without asking, once what was typed has been saved. */
  close: () => void;
  /** The same, for a screen that leads somewhere other than back. */
  closeWith: (leave: () => void) => void;
}

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** Catches every way of leaving a form: the header, the back gesture and Android's back button. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<NavigationAction | null>(null);
  const [closing, setClosing] = useState<{ leave: () => void } | null>(null);
  usePreventRemove(isDirty && !closing, ({ data }) => setAttempt(data.action));
  useEffect(() => {
    // A slow save can end after the admin has moved on, and must not close the screen that they are on.
    if (navigation.isFocused()) closing?.leave();
  }, [closing, navigation]);
  return {
    isAsking: attempt !== null,
    stay: () => setAttempt(null),
    discard: () => {
      setAttempt(null);
      if (attempt) navigation.dispatch(attempt);
    },
    close: () => setClosing((current) => current ?? { leave: goBack }),
    closeWith: (leave) => setClosing({ leave }),
  };
}
