import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Choices } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { t } from '@/localization';
import { targetOf } from '@/services/changes/targets';
import type { Parsed } from '@/services/connection/address';
import { parseNodeExpiry } from '@/services/nodes/expiry';
import { statusOf } from '@/services/nodes/status';
import { formatDateTime } from '@/services/time';
import type { Moment } from '@/types/tailnet';
import type { OneNodeProps } from './props';

const words = t.nodes.setExpiry;

/** The first two are lifetimes, as they would be typed. */
const CHOICES = ['30d', '180d', 'date', 'never'] as const;

export function ExpiryDialog({ node, view: { now }, run, onConfirm, onClose }: OneNodeProps): ReactElement {
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>('30d');
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const { value: expiry, error }: Parsed<Moment> =
    choice === 'never' ? { value: null } : parseNodeExpiry(choice === 'date' ? typed : choice, now);
  const edit = (text: string): void => {
    setTyped(text);
    setTried(false);
  };
  const save = (): void => {
    setTried(true);
    if (expiry !== undefined) onConfirm({ kind: 'setExpiry', node: targetOf(node), expiry });
  };
  return (
    <Dialog
      title={words.title(node.givenName)}
      action={run}
      onClose={onClose}
      confirm={{ label: t.action.save, onPress: save }}
    >
      <Choices
        label={t.nodes.expiry}
        options={CHOICES}
        labels={words.choices}
        chosen={choice}
        onChoose={setChoice}
      />
      {choice === 'date' && (
        <Field
          label={words.date}
          placeholder={words.example}
          mono
          autoFocus
          value={typed}
          error={hasTried ? error : undefined}
          onChangeText={edit}
          onSubmitEditing={save}
        />
      )}
      {expiry !== undefined && (
        <Text tone="quiet">{expiry === null ? words.neverHint : words.reads(formatDateTime(expiry))}</Text>
      )}
      {statusOf(node, now) === 'expired' && <Notice tone="warning" title={words.revives} />}
    </Dialog>
  );
}
