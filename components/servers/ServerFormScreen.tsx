import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { Notice } from '@/components/ui/Notice';
import { Footer, Header, Screen, ScrollBody, ScrollTarget } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useServerForm } from '@/hooks/servers/useServerForm';
import { t } from '@/localization';
import { withTyped } from '@/services/connection/serverForm';
import { AddressAcceptance, PasteRemark } from './AddressNotices';
import { CheckResult } from './CheckResult';
import { KeyExpiryRow } from './KeyExpiry';
import { leaveForNewServer, SameServerDialog } from './SameServerDialog';
import { HeaderFields, KeyField } from './SecretFields';

export function ServerFormScreen({ serverId }: { serverId?: string }): ReactElement {
  const state = useServerForm(serverId);
  const { form, reading, saved, stored, duplicate, check, question, edit, isBusy } = state;
  const { baseUrl, keepsSecrets } = reading;
  const kept = saved ?? stored;
  const errors = state.showsErrors ? reading.errors : undefined;
  const guard = useLeaveGuard(state.isDirty);
  const [isAdvanced, setAdvanced] = useState(form.headers.length > 0);
  const showsHeaders = isAdvanced || errors?.headers.some(({ name, value }) => name ?? value);
  const typeIn =
    (field: Parameters<typeof withTyped>[1]) =>
    (text: string): void =>
      edit((current) => withTyped(current, field, text));

  const submit = async (way: 'test' | 'save'): Promise<void> => {
    Keyboard.dismiss();
    const outcome = await state[way]();
    if (outcome === 'forked' && saved) guard.closeWith(() => leaveForNewServer(saved));
    else if (outcome === 'stored' && way === 'save') guard.close();
  };

  return (
    <Screen>
      <Header title={serverId ? t.serverForm.editTitle : t.serverForm.addTitle} />
      <ScrollBody isForm>
        <Text tone="quiet">{t.serverForm.intro}</Text>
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
        <AddressAcceptance state={state} />
        {stored && !saved && <Notice tone="accent" title={t.serverForm.addsAnother(stored.label)} />}
        {saved && baseUrl !== null && !keepsSecrets && form.apiKey === '' && (
          <Notice tone="accent" title={t.serverForm.secretsAgain} />
        )}
        <PasteRemark state={state} />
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
            {check?.findings && saved && !isBusy && state.error === null && (
              <>
                <Notice
                  tone="good"
                  title={t.serverForm.saved(check.findings.release.version)}
                  body={t.serverForm.savedHint}
                />
                <Section>
                  <KeyExpiryRow server={saved} />
                </Section>
              </>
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
            onPress={() => void submit('test')}
          />
        )}
        <Button
          grows
          kind={check?.findings ? 'main' : 'plain'}
          label={t.action.save}
          busy={isBusy}
          onPress={() => void submit('save')}
        />
      </Footer>
      {question && <SameServerDialog question={question} />}
      <LeaveDialog guard={guard} body={kept && t.serverForm.leaveSaved(kept.label)} />
    </Screen>
  );
}
