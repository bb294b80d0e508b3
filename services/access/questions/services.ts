import { t } from '@/localization';
import { PROTOCOLS } from '@/services/access/sets/traffic';
import { protocolName } from '@/services/access/words/traffic';
import { HIGHEST_PORT } from '@/services/policy/names/ports';
import { cleanTyped } from '@/services/typedText';
import type { Service } from '@/types/access';

const tcp = (port: number): Service => ({ kind: 'port', protocol: PROTOCOLS.tcp, port });

export const SSH_PORT = tcp(22);

const names = t.access.services;

export const COMMON_SERVICES: [name: string, service: Service][] = [
  [names.ssh, SSH_PORT],
  [names.https, tcp(443)],
  [names.http, tcp(80)],
  [names.ping, { kind: 'ping' }],
  [names.postgres, tcp(5432)],
  [names.mysql, tcp(3306)],
  [names.redis, tcp(6379)],
  [names.mongo, tcp(27017)],
  [names.rdp, tcp(3389)],
  [names.vnc, tcp(5900)],
  [names.smb, tcp(445)],
  [names.dns, { kind: 'port', protocol: PROTOCOLS.udp, port: 53 }],
  [names.printing, tcp(631)],
  [names.kubernetes, tcp(6443)],
];

/** The one way to write a service, which `readService` reads back. */
export function writeService(service: Service): string {
  if (service.kind === 'ping') return protocolName(PROTOCOLS.icmp);
  return service.kind === 'login' ? `${service.login}@` : `${protocolName(service.protocol)} ${service.port}`;
}

/** Reads "5432", "udp 53", "53/udp", "tcp:22", "ping" or "root@". Null if it is none of these. */
export function readService(typed: string): Service | null {
  const text = cleanTyped(typed.normalize('NFKC'));
  if (/^(ping|icmp)$/i.test(text)) return { kind: 'ping' };
  const [, login] = /^(?:ssh\s+)?(\S+)@$/i.exec(text) ?? [];
  if (login) return { kind: 'login', login };

  const [, before, digits, after] =
    /^(tcp|udp|sctp)?[\s:/]*(?:port\s*)?(\d+)[\s:/]*(tcp|udp|sctp)?$/.exec(text.toLowerCase()) ?? [];
  const port = Number(digits);
  if (!(port >= 1 && port <= HIGHEST_PORT) || (before && after)) return null;
  return { kind: 'port', protocol: PROTOCOLS[(before ?? after ?? 'tcp') as 'tcp' | 'udp' | 'sctp'], port };
}

export function serviceName(service: Service): string {
  if (service.kind === 'login') return names.login(service.login);
  const written = writeService(service);
  return COMMON_SERVICES.find(([, known]) => writeService(known) === written)?.[0] ?? written;
}
