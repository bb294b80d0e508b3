import { create } from 'zustand';
import { t } from '@/localization';
import { messageOf } from '@/services/headscale/errors';
import { settingsRecord } from '@/services/storage/catalog';
import { readRecord, writeRecord } from '@/services/storage/records';
import type { Settings } from '@/types/settings';
import { showToast } from './toast';

const DEFAULTS: Settings = { theme: 'system', haptics: true, refreshSeconds: 60, appLock: false };

export const useSettings = create<Settings>(() => DEFAULTS);

export async function loadSettings(): Promise<void> {
  const { state, data } = await readRecord(settingsRecord);
  // Damaged settings must not be a way past the lock.
  useSettings.setState(data ?? { ...DEFAULTS, appLock: state === 'unreadable' });
}

export async function changeSettings(change: Partial<Settings>): Promise<void> {
  const before = useSettings.getState();
  useSettings.setState(change);
  await writeRecord(settingsRecord, useSettings.getState()).catch((error: unknown) => {
    useSettings.setState(before);
    showToast(t.failure.storage(messageOf(error)), { tone: 'danger' });
  });
}
