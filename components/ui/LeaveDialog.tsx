import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import type { LeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { t } from '@/localization';
import { Dialog } from './Dialog';

/** Catches every way of leaving a form: the header, the back gesture and Android's back button. */
export function LeaveDialog({ guard, body }: { guard: LeaveGuard; body?: string }): ReactElement | null {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<NavigationAction | null>(null);
  usePreventRemove(guard.isArmed, ({ data }) => setAttempt(data.action));
  if (!attempt) return null;
  const discard = (): void => {
    setAttempt(null);
    navigation.dispatch(attempt);
  };
  return (
    <Dialog
      title={t.general.leaveTitle}
      body={body ?? t.general.leaveBody}
      cancelLabel={t.general.keepEditing}
      onClose={() => setAttempt(null)}
      confirm={{ label: t.action.discard, kind: 'danger', onPress: discard }}
    />
  );
}
