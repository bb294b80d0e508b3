import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { FONT_FILES } from '@/constants/typography';
import { followServers } from '@/stores/changes/followUp';
import { storeTyping } from '@/stores/policy/drafts';
import { storeSyncTimes } from '@/stores/servers/offlineData';
import { loadServers } from '@/stores/servers/servers';
import { loadSettings } from '@/stores/device/settings';

/** True once the fonts, settings and servers are in. The splash screen stays until then. */
export function useStartup(): boolean {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [hasRecords, setHasRecords] = useState(false);
  const isReady = hasRecords && (hasFonts || fontError !== null);

  useEffect(() => {
    void Promise.all([loadSettings(), loadServers()]).then(() => setHasRecords(true));
    const subscription = AppState.addEventListener('change', (state) => {
      // Polling stops while the app is not in front.
      focusManager.setFocused(state === 'active');
      if (state === 'active') return;
      storeTyping();
      storeSyncTimes();
    });
    return () => subscription.remove();
  }, []);
  useEffect(followServers, []);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  return isReady;
}
