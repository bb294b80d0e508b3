import { generate } from 'selfsigned';

const DAY = 86_400_000;

async function issue(commonName, { issuer, ip, isExpired }: any = {}) {
  const extensions = ip
    ? [{ name: 'subjectAltName', altNames: [{ type: 7, ip }] }]
    : [{ name: 'basicConstraints', cA: true }];
  const dates = {
    notBeforeDate: new Date(Date.now() - 9 * DAY),
    notAfterDate: new Date(Date.now() + (isExpired ? -DAY : DAY)),
  };
  const made = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
    ca: issuer,
    ...dates,
  });
  return { key: made.private, cert: made.cert };
}

/** A root that the test's client trusts, and server certificates that are right or wrong in one way each. */
export async function makeCertificates() {
  const root = await issue('Trusted root');
  const middle = await issue('Intermediate', { issuer: root });
  const stranger = await issue('Private root');
  const ip = '127.0.0.1';
  const viaMiddle = await issue('server', { issuer: middle, ip });
  const viaStranger = await issue('server', { issuer: stranger, ip });
  return {
    root: root.cert,
    good: { ...viaMiddle, cert: `${viaMiddle.cert}\n${middle.cert}` },
    incompleteChain: viaMiddle,
    privateCa: { ...viaStranger, cert: `${viaStranger.cert}\n${stranger.cert}` },
    wrongName: await issue('server', { issuer: root, ip: '127.0.0.2' }),
    expired: await issue('server', { issuer: root, ip, isExpired: true }),
  };
}
