import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';
import { t } from '@/localization';
import { changeSettings, useSettings } from '@/stores/device/settings';

const hasPasscode = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

// Android's passcode screen sends the app to the background, which must not lock it again.
let isPrompting = false;

async function confirmOwner(): Promise<boolean> {
  if (isPrompting) return false;
  isPrompting = true;
  try {
    // Removing a passcode takes knowing it, and without one there is nothing to ask for.
    return !(await hasPasscode()) || (await authenticateAsync({ promptMessage: t.lock.prompt })).success;
  } catch {
    return false;
  } finally {
    isPrompting = false;
  }
}

export interface AppLock {
  isLocked: boolean;
  /** Locked, or about to be photographed for the app switcher. */
  isCovered: boolean;
  unlock: () => void;
}

export function useAppLock(): AppLock {
  const isEnabled = useSettings((settings) => settings.appLock);
  const [isLocked, setLocked] = useState(isEnabled);
  const [isInFront, setInFront] = useState(true);
  const unlock = (): void => void confirmOwner().then((isOwner) => isOwner && setLocked(false));
  const askOwner = useEffectEvent(unlock);

  useEffect(() => {
    if (useSettings.getState().appLock) askOwner();
    // Only a real absence asks by itself: asking on the way back from a cancelled prompt would never end.
    let wasLeft = false;
    const subscription = AppState.addEventListener('change', (state) => {
      setInFront(state === 'active');
      if (state === 'background' && !isPrompting && useSettings.getState().appLock) {
        wasLeft = true;
        Keyboard.dismiss();
        setLocked(true);
      } else if (state === 'active' && wasLeft) {
        wasLeft = false;
        askOwner();
      }
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    // Android takes its app switcher picture before the app hears that it is leaving.
    if (!isEnabled || Platform.OS !== 'android') return;
    void preventScreenCaptureAsync();
    return () => void allowScreenCaptureAsync();
  }, [isEnabled]);

  return { isLocked, isCovered: isLocked || (isEnabled && !isInFront), unlock };
}

export function useAppLockSetting(): {
  isAvailable: boolean;
  setEnabled: (enabled: boolean) => Promise<void>;
} {
  const [isAvailable, setAvailable] = useState(false);
  useEffect(() => void hasPasscode().then(setAvailable, () => setAvailable(false)), []);
  return {
    isAvailable,
    async setEnabled(appLock) {
      if (await confirmOwner()) await changeSettings({ appLock });
    },
  };
}
