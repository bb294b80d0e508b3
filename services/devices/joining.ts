import { t } from '@/localization';
import { originOf, parseAddress, type Parsed } from '@/services/connection/address';
import { approvalStylesOf } from '@/services/headscale/approval';
import { cleanTyped, restoreHyphens } from '@/services/typedText';
import { isOidc } from '@/services/users/names';
import type { Server } from '@/types/server';
import type { TailnetUser } from '@/types/tailnet';

const LONGEST_PASTE = 10_000;

/** One word to any POSIX shell, whatever the text holds. */
export const shellWord = (text: string): string =>
  /^[\w@:./-]+$/.test(text) ? text : `'${text.replaceAll("'", String.raw`'\''`)}'`;

const loginCommand = (baseUrl: string): string => `tailscale up --login-server ${shellWord(baseUrl)}`;

/** What to send to whoever holds the device. It has no secret in it. */
export const instructionsFor = (baseUrl: string, user: TailnetUser): string =>
  t.devices.instructions(baseUrl, loginCommand(baseUrl), isOidc(user));

/** Why no command can name this user, or null when one can. */
export function whyNotApprovable(user: TailnetUser, users: TailnetUser[]): string | null {
  // Quoting cannot tame what a terminal itself acts on, and shells differ over a backslash.
  if (user.name === '' || /[\0-\x1f\x7f-\x9f\\\u202a-\u202e\u2066-\u2069]/.test(user.name))
    return t.devices.nameUnusable;
  return users.some(({ id, name }) => name === user.name && id !== user.id) ? t.devices.nameShared : null;
}

export interface Approval {
  command: string;
  /** Where the link points, when that is not the address that the app uses. */
  otherOrigin: string | null;
}

/** In a link, or in the command that the link's page shows. */
const ID_IN_TEXT = /(?:(https?:\/\/[^\s/]+)\S*?)?\/register\/([\w:-]+)|--(?:key|auth-id)[ =]([\w:-]+)/gi;

/** Nothing of the pasted text reaches the command but an id of exactly the release's form. */
export function approvalFor(
  pasted: string,
  user: TailnetUser,
  { baseUrl, release }: Pick<Server, 'baseUrl' | 'release'>,
): Parsed<Approval> {
  if (pasted.length > LONGEST_PASTE) return { error: t.devices.notALink };
  const text = restoreHyphens(cleanTyped(pasted)).replace(/%3A/gi, ':');
  const found = [...text.matchAll(ID_IN_TEXT)];
  const [id = text, another] = new Set(found.map(([, , inLink, inCommand]) => inLink ?? inCommand));
  if (another !== undefined) return { error: t.devices.severalLinks };
  const style = approvalStylesOf(release).find((each) => each.id.test(id));
  if (!style) return { error: found.length > 0 ? t.devices.wrongLink(release.version) : t.devices.notALink };

  const origin = parseAddress(found[0]?.[1] ?? baseUrl).value ?? null;
  return {
    value: {
      command: `${style.command} ${id} --user ${shellWord(user.name)}`,
      otherOrigin: origin && originOf(origin) !== originOf(baseUrl) ? origin : null,
    },
  };
}
