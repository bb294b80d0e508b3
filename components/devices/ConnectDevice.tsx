import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Labelled } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServerField, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { instructionsFor, whyNotApprovable } from '@/services/devices/joining';
import { isOidc } from '@/services/users/names';
import { copyText } from '@/stores/device/feedback';
import { showToast } from '@/stores/device/toast';
import type { TailnetUser } from '@/types/tailnet';
import { ApproveDevice } from './ApproveDevice';

const words = t.devices;

function share(message: string): void {
  // A browser reports a closed share sheet as an error.
  Share.share({ message }).catch(
    (error: Error) => error.name !== 'AbortError' && showToast(words.shareFailed),
  );
}

export function ConnectDevice({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const instructions = instructionsFor(useServerField('baseUrl'), user);
  const objection = whyNotApprovable(user, view.tailnet.users);
  return (
    <ScrollBody isForm>
      <Text tone="quiet">{words[isOidc(user) ? 'introOidc' : 'intro'](view.directory.labelOf(user))}</Text>
      <Labelled title={words.onDevice}>
        <Card>
          <Text selectable>{instructions}</Text>
          <ButtonRow>
            <Button grows icon="share-outline" label={words.share} onPress={() => share(instructions)} />
            <Button
              grows
              icon="copy-outline"
              label={words.copyInstructions}
              onPress={() => void copyText(instructions)}
            />
          </ButtonRow>
          <Text variant="caption" tone="faint">
            {words.addressNote}
          </Text>
        </Card>
      </Labelled>
      {!isOidc(user) &&
        (objection === null ? <ApproveDevice user={user} /> : <Notice tone="warning" title={objection} />)}
    </ScrollBody>
  );
}
