import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Checkbox, ErrorLine } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import type { ServerFormState } from '@/hooks/servers/useServerForm';
import { t } from '@/localization';
import { isPlainHttp, originOf, withoutScheme } from '@/services/connection/address';
import { withTyped } from '@/services/connection/serverForm';

const words = t.serverForm;

/** Nothing is sent to an address that is unencrypted, or that came with a pasted key, until this is ticked. */
export function AddressAcceptance({ state }: { state: ServerFormState }): ReactElement | null {
  const { form, reading, showsErrors, edit } = state;
  const { baseUrl, errors } = reading;
  if (baseUrl === null || !(isPlainHttp(baseUrl) || form.isAddressPasted)) return null;
  const origin = originOf(baseUrl);
  const look = isPlainHttp(baseUrl)
    ? ({ icon: 'lock-open', title: words.httpTitle, body: words.httpBody, accept: words.httpAccept } as const)
    : ({
        icon: 'clipboard',
        title: words.pastedTitle,
        body: words.pastedBody,
        accept: words.pastedAccept(withoutScheme(origin)),
      } as const);
  const isBoth = isPlainHttp(baseUrl) && form.isAddressPasted;
  return (
    <Notice
      tone="warning"
      icon={look.icon}
      title={look.title}
      body={isBoth ? `${words.pastedToo(withoutScheme(origin))} ${look.body}` : look.body}
    >
      <Checkbox
        label={look.accept}
        isChecked={errors.acceptance === undefined}
        onChange={(isChecked) => edit((current) => ({ ...current, acceptedFor: isChecked ? origin : null }))}
      />
      {showsErrors && errors.acceptance !== undefined && <ErrorLine>{errors.acceptance}</ErrorLine>}
    </Notice>
  );
}

/** Says what the last paste held that the form did not take. */
export function PasteRemark({ state: { form, edit } }: { state: ServerFormState }): ReactElement | null {
  const { unused } = form;
  if (unused === null) return null;
  if (unused.kind !== 'address')
    return <Notice tone="warning" icon="clipboard" title={words.unused[unused.kind]} />;
  return (
    <Notice tone="accent" icon="clipboard" title={words.unused.address}>
      <LinkButton
        icon="arrow-redo-outline"
        label={t.action.use(unused.address)}
        onPress={() => edit((current) => withTyped(current, 'address', unused.address))}
      />
    </Notice>
  );
}
