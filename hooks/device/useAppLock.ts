import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useState } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';
import { confirmOwner, hasPasscode, isAskingOwner, lock, useIsLocked } from '@/stores/device/lock';
import { useSettings } from '@/stores/device/settings';

export interface AppLock {
  isLocked: boolean;
  /** Locked, or about to be photographed for the app switcher. */
  isCovered: boolean;
}

export function useAppLock(): AppLock {
  const isEnabled = useSettings((settings) => settings.appLock);
  const isLocked = useIsLocked();
  const [isInFront, setInFront] = useState(true);

  useEffect(() => {
    if (useSettings.getState().appLock) void confirmOwner();
    // Only a real absence asks by itself: asking on the way back from a cancelled prompt would never end.
    let wasLeft = false;
    const subscription = AppState.addEventListener('change', (state) => {
      setInFront(state === 'active');
      if (state === 'background' && useSettings.getState().appLock) {
        wasLeft = !isAskingOwner();
        Keyboard.dismiss();
        lock();
      } else if (state === 'active' && wasLeft) {
        wasLeft = false;
        void confirmOwner();
      }
    });
    return () => {
      subscription.remove();
      lock();
    };
  }, []);

  useEffect(() => {
    // Android takes its app switcher picture before the app hears that it is leaving.
    if (!isEnabled || Platform.OS !== 'android') return;
    void preventScreenCaptureAsync();
    return () => void allowScreenCaptureAsync();
  }, [isEnabled]);

  return { isLocked, isCovered: isLocked || (isEnabled && !isInFront) };
}

export function useHasPasscode(): boolean {
  const [isSet, setIsSet] = useState(false);
  useEffect(() => void hasPasscode().then(setIsSet, () => setIsSet(false)), []);
  return isSet;
}
