import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app comes to the front from the background. */
export function useOnReturn(callback: () => void): void {
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    let wasAway = false;
    // iOS is also "inactive" under a system prompt, which is not leaving the app.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasAway) onReturn();
      if (state !== 'inactive') wasAway = state === 'background';
    });
    return () => subscription.remove();
  }, []);
}
