import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Labelled, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Choices } from '@/components/ui/Pill';
import { Remark, Row, SwitchRow } from '@/components/ui/Row';
import { Header, Screen, ScrollBody } from '@/components/ui/Screen';
import { announceSuccess } from '@/stores/device/feedback';
import { useAction } from '@/hooks/ui/useAction';
import { useHasPasscode } from '@/hooks/device/useAppLock';
import { t } from '@/localization';
import { clearCachedData } from '@/stores/servers/connections';
import { setAppLock } from '@/stores/device/lock';
import { changeSettings, useSettings } from '@/stores/device/settings';
import { REFRESH_CHOICES, THEME_CHOICES } from '@/types/settings';

const words = t.settings;

export default function SettingsRoute(): ReactElement {
  const settings = useSettings();
  const hasPasscode = useHasPasscode();
  const clearing = useAction();
  const clear = (): void =>
    void clearing.run(() => clearCachedData().then(() => announceSuccess(words.cacheCleared)));
  return (
    <Screen>
      <Header title={words.title} />
      <ScrollBody>
        <Labelled title={words.appearance}>
          <Choices
            label={words.appearance}
            options={THEME_CHOICES}
            labels={words.themes}
            chosen={settings.theme}
            onChoose={(theme) => void changeSettings({ theme })}
          />
        </Labelled>
        <Labelled title={words.autoRefresh}>
          <Choices
            label={words.autoRefresh}
            options={REFRESH_CHOICES}
            labels={words.intervals}
            chosen={settings.refreshSeconds}
            onChoose={(refreshSeconds) => void changeSettings({ refreshSeconds })}
          />
        </Labelled>
        <Section title={words.device}>
          <SwitchRow
            icon="phone-portrait-outline"
            label={words.haptics}
            isOn={settings.haptics}
            onChange={(haptics) => void changeSettings({ haptics })}
          />
          <SwitchRow
            icon="lock-closed-outline"
            tone="good"
            label={words.appLock}
            detail={hasPasscode ? words.appLockHint : words.appLockUnavailable}
            isOn={settings.appLock}
            disabled={!hasPasscode && !settings.appLock}
            onChange={(isOn) => void setAppLock(isOn)}
          />
          <Row
            icon="trash-outline"
            tone="warning"
            label={words.clearCache}
            detail={words.clearCacheHint}
            disabled={clearing.isBusy}
            onPress={clear}
          />
        </Section>
        {clearing.error !== null && <Notice tone="danger" title={clearing.error} />}
        <Section title={words.about}>
          <Row
            icon="information-circle-outline"
            label={words.version}
            value={Constants.expoConfig?.version}
          />
          <Remark>{words.independence}</Remark>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
