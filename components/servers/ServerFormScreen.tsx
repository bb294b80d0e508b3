import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, LinkButton } from '@/components/ui/Button';
import { LeaveDialog } from '@/components/ui/Dialog';
import { Checkbox, ErrorLine, Field } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Footer, Header, Screen, ScrollBody, ScrollTarget } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useServerForm } from '@/hooks/servers/useServerForm';
import { t } from '@/localization';
import { isPlainHttp, originOf } from '@/services/connection/address';
import { withTyped } from '@/services/connection/serverForm';
import { CheckResult } from './CheckResult';
import { HeaderFields, KeyField } from './SecretFields';

export function ServerFormScreen({ serverId }: { serverId?: string }): ReactElement {
  const state = useServerForm(serverId);
  const { form, reading, saved, duplicate, check, edit, isBusy } = state;
  const { baseUrl, keepsSecrets } = reading;
  const errors = state.showsErrors ? reading.errors : undefined;
  const guard = useLeaveGuard(state.isDirty);
  const [isAdvanced, setAdvanced] = useState(form.headers.length > 0);
  const showsHeaders = isAdvanced || errors?.headers.some(({ name, value }) => name ?? value);
  const typeIn =
    (field: Parameters<typeof withTyped>[1]) =>
    (text: string): void =>
      edit((current) => withTyped(current, field, text));

  const test = (): void => {
    Keyboard.dismiss();
    void state.test();
  };
  const save = async (): Promise<void> => {
    Keyboard.dismiss();
    if (await state.save()) guard.close();
  };

  return (
    <Screen>
      <Header title={serverId ? t.serverForm.editTitle : t.serverForm.addTitle} />
      <ScrollBody isForm>
        <Hero icon="key" title={t.serverForm.heroTitle} hint={t.serverForm.heroHint} />
        <Field
          label={t.serverForm.label}
          placeholder={t.serverForm.labelExample}
          autoCapitalize="sentences"
          value={form.label}
          error={errors?.label}
          onChangeText={typeIn('label')}
        />
        <Field
          label={t.serverForm.address}
          placeholder={t.serverForm.addressExample}
          inputMode="url"
          mono
          value={form.address}
          error={errors?.address}
          hint={baseUrl && t.serverForm.willUse(baseUrl)}
          onChangeText={typeIn('address')}
        />
        {duplicate && <Notice tone="warning" title={t.serverForm.duplicate(duplicate.label)} />}
        {baseUrl !== null && isPlainHttp(baseUrl) && (
          <Notice tone="warning" icon="lock-open" title={t.serverForm.httpTitle} body={t.serverForm.httpBody}>
            <Checkbox
              label={t.serverForm.httpAccept}
              isChecked={reading.errors.http === undefined}
              onChange={(isChecked) =>
                edit((current) => ({ ...current, httpAcceptedFor: isChecked ? originOf(baseUrl) : null }))
              }
            />
            {errors?.http !== undefined && <ErrorLine>{errors.http}</ErrorLine>}
          </Notice>
        )}
        {saved && baseUrl !== null && !keepsSecrets && form.apiKey === '' && (
          <Notice tone="accent" title={t.serverForm.secretsAgain} />
        )}
        <KeyField
          value={form.apiKey}
          error={errors?.apiKey}
          placeholder={keepsSecrets ? t.serverForm.keyKept : undefined}
          onChange={typeIn('apiKey')}
        />
        <LinkButton
          icon={showsHeaders ? 'chevron-down' : 'chevron-forward'}
          label={t.serverForm.advanced}
          onPress={() => setAdvanced(!isAdvanced)}
        />
        {showsHeaders && (
          <>
            <Text variant="caption" tone="faint">
              {t.headers.intro}
            </Text>
            <HeaderFields state={state} canAdd />
          </>
        )}
        {(check !== null || state.error !== null) && (
          <ScrollTarget>
            {state.error !== null && <Notice tone="danger" title={state.error} />}
            {check?.findings && !isBusy && state.error === null && (
              <Notice
                tone="good"
                title={t.serverForm.saved(check.findings.release.version)}
                body={t.serverForm.savedHint}
              />
            )}
            {check && <CheckResult check={check} onUseAddress={typeIn('address')} />}
          </ScrollTarget>
        )}
      </ScrollBody>
      <Footer>
        {isBusy && check ? (
          <Button grows label={t.action.cancel} onPress={state.cancelTest} />
        ) : (
          <Button
            grows
            kind={check?.findings ? 'plain' : 'main'}
            icon="pulse"
            label={t.serverForm.test}
            onPress={test}
          />
        )}
        <Button
          grows
          kind={check?.findings ? 'main' : 'plain'}
          label={t.action.save}
          busy={isBusy}
          onPress={() => void save()}
        />
      </Footer>
      <LeaveDialog guard={guard} />
    </Screen>
  );
}
