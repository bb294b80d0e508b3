import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { SameServerQuestion } from '@/hooks/servers/useServerForm';
import { t } from '@/localization';
import { withoutScheme } from '@/services/connection/address';
import { announceSuccess } from '@/stores/device/feedback';
import type { Server } from '@/types/server';

const words = t.sameServer;

/** After "another server": the list shows both it and `untouched`. */
export function leaveForNewServer(untouched: Server): void {
  announceSuccess(words.added(untouched.label));
  router.dismissTo('/');
}

export function SameServerDialog({ question }: { question: SameServerQuestion }): ReactElement {
  const { server, baseUrl, likeness, answer } = question;
  const same = { label: words.same, onPress: () => answer('same') };
  const another = { label: words.another, onPress: () => answer('another') };
  // Without evidence the main button is the one that carries nothing over.
  const [confirm, alternative] = likeness === 'same' ? [same, another] : [another, same];
  return (
    <Dialog
      title={words.title(server.label)}
      body={words.evidence[likeness](withoutScheme(baseUrl))}
      onClose={() => answer(null)}
      {...{ confirm, alternative }}
    >
      <Text tone="quiet">{words.consequences(server.label)}</Text>
    </Dialog>
  );
}
