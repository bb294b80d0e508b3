import { useState, type ReactElement } from 'react';
import { PasteButton } from '@/components/servers/SecretFields';
import { Button } from '@/components/ui/Button';
import { Card, Labelled } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ScrollTarget } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { approvalFor } from '@/services/devices/joining';
import { copyText } from '@/stores/device/feedback';
import type { TailnetUser } from '@/types/tailnet';

const words = t.devices;

/** Turns a device's sign-in link into the command that approves it. The app itself sends nothing. */
export function ApproveDevice({ user }: { user: TailnetUser }): ReactElement {
  const [link, setLink] = useState('');
  const { value: approval, error } = approvalFor(link, user, useServer());
  return (
    <>
      <Labelled title={words.approve}>
        <Field
          label={words.link}
          placeholder={words.linkExample}
          inputMode="url"
          mono
          value={link}
          error={link.trim() === '' ? undefined : error}
          hint={words.linkHint(user.name)}
          onChangeText={setLink}
          trailing={<PasteButton onPaste={setLink} />}
        />
      </Labelled>
      {approval && (
        <ScrollTarget>
          {approval.otherOrigin !== null && (
            <Notice
              tone="warning"
              title={words.otherOrigin(approval.otherOrigin)}
              body={words.otherOriginHint}
            />
          )}
          <Card>
            <Text variant="label">{words.runOnServer}</Text>
            <Text variant="mono" selectable>
              {approval.command}
            </Text>
            <Button
              kind="main"
              icon="copy-outline"
              label={words.copyCommand}
              onPress={() => void copyText(approval.command)}
            />
            <Text variant="caption" tone="faint">
              {words.thenRefresh}
            </Text>
          </Card>
        </ScrollTarget>
      )}
    </>
  );
}
