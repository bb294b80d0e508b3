import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

export interface LeaveGuard {
  /** Something is typed that leaving would lose. */
  isArmed: boolean;
  /** Leaves without asking, once what was typed has been saved. */
  close: () => void;
  /** The same, for a screen that leads somewhere other than back. */
  closeWith: (leave: () => void) => void;
}

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** How a form is left. Its `LeaveDialog` does the asking. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [closing, setClosing] = useState<{ leave: () => void } | null>(null);
  useEffect(() => {
    // A slow save can end after the admin has moved on, and must not close the screen that they are on.
    if (navigation.isFocused()) closing?.leave();
  }, [closing, navigation]);
  return {
    isArmed: isDirty && !closing,
    close: () => setClosing((current) => current ?? { leave: goBack }),
    closeWith: (leave) => setClosing({ leave }),
  };
}
