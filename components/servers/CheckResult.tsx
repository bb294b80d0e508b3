import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, ButtonRow, LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/stores/device/feedback';
import { t } from '@/localization';
import { reportOn, type ConnectionCheck } from '@/services/connection/check';
import { Checklist } from './Checklist';

interface CheckResultProps {
  check: ConnectionCheck;
  /** Puts a suggested address in the form. Nothing is sent to it until the admin tests again. */
  onUseAddress?: (address: string) => void;
}

export function LocalNetworkNotice(): ReactElement {
  return (
    <Notice tone="accent" icon="wifi" title={t.check.localNetworkTitle} body={t.check.localNetworkBody}>
      {Platform.OS !== 'web' && (
        <LinkButton
          icon="settings-outline"
          label={t.check.openSettings}
          onPress={() => void openSettings()}
        />
      )}
    </Notice>
  );
}

export function CheckFailure({ check, onUseAddress }: CheckResultProps): ReactElement | null {
  if (!check.diagnosis) return null;
  const { headline, cause, detail, suggestion, mayNeedLocalNetwork } = check.diagnosis;
  const report = reportOn(check, `${t.appName} ${Constants.expoConfig?.version} (${Platform.OS})`);
  return (
    <>
      <Notice tone="danger" title={headline} body={`${t.cause[cause].what} ${t.cause[cause].fix}`}>
        {detail !== '' && (
          <Text variant="mono" tone="quiet" selectable>
            {detail}
          </Text>
        )}
        <ButtonRow>
          {suggestion && onUseAddress && (
            <Button
              kind="link"
              icon="arrow-redo-outline"
              label={t.action.use(suggestion)}
              onPress={() => onUseAddress(suggestion)}
            />
          )}
          <Button
            kind="link"
            icon="copy-outline"
            label={t.check.copyDetails}
            onPress={() => void copyText(report)}
          />
        </ButtonRow>
      </Notice>
      {mayNeedLocalNetwork && <LocalNetworkNotice />}
    </>
  );
}

export function CheckResult(props: CheckResultProps): ReactElement {
  return (
    <>
      <CheckFailure {...props} />
      <Checklist steps={props.check.steps} />
    </>
  );
}
