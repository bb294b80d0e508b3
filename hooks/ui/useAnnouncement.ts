import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { OutOfViewContext } from '@/stores/device/following';

/** Has VoiceOver read out a message as it appears. Elsewhere a live region does that; iOS has none. */
export function useAnnouncement(message: string): void {
  const isOutOfView = use(OutOfViewContext);
  const announce = useEffectEvent(() => {
    if (!isOutOfView) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  });
  useEffect(() => {
    if (Platform.OS === 'ios') announce();
  }, [message]);
}
