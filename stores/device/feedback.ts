import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from '@/localization';
import { useSettings } from './settings';
import { showToast } from './toast';

export function buzz(outcome: 'success' | 'failure'): void {
  if (!useSettings.getState().haptics) return;
  const type = outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // Not every device can vibrate.
  notificationAsync(type).catch(() => undefined);
}

export function announceSuccess(message: string): void {
  buzz('success');
  showToast(message);
}

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? t.general.copied : t.general.copyFailed);
}
