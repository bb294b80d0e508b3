import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { create } from 'zustand';
import { t } from '@/localization';
import { changeSettings, useSettings } from './settings';

/** Whether the owner has proved who they are since the app was last in the background. */
const useOwner = create(() => ({ isKnown: false }));

export function useIsLocked(): boolean {
  const isEnabled = useSettings((settings) => settings.appLock);
  const isKnown = useOwner((owner) => owner.isKnown);
  return isEnabled && !isKnown;
}

export const lock = (): void => useOwner.setState({ isKnown: false });

export const hasPasscode = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

let isPrompting = false;

export const isAskingOwner = (): boolean => isPrompting;

/** Android's passcode screen sends the app to the background, so every prompt that is passed unlocks. */
export async function confirmOwner(): Promise<boolean> {
  if (isPrompting) return false;
  isPrompting = true;
  try {
    // Removing a passcode takes knowing it, and without one there is nothing to ask for.
    const isOwner =
      !(await hasPasscode()) || (await authenticateAsync({ promptMessage: t.lock.prompt })).success;
    if (isOwner) useOwner.setState({ isKnown: true });
    return isOwner;
  } catch {
    return false;
  } finally {
    isPrompting = false;
  }
}

export async function setAppLock(appLock: boolean): Promise<void> {
  if (await confirmOwner()) await changeSettings({ appLock });
}
