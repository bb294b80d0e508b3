import { MAX_ADDRESS_LENGTH, MAX_HEADERS_LENGTH, MAX_KEY_LENGTH, MAX_LABEL_LENGTH } from '@/constants/limits';
import { figure } from './plural';

const INSTALL_CA = 'Install the CA’s certificate on this phone; on iOS, also turn on full trust for it.';

export const connecting = {
  serverForm: {
    addTitle: 'Add server',
    editTitle: 'Edit server',
    intro: 'The key stays in this device’s keystore and goes only to this address.',
    label: 'Label',
    labelExample: 'Home lab',
    labelRule: `Give the server a label of 1 to ${MAX_LABEL_LENGTH} characters.`,
    address: 'Server URL',
    addressExample: 'headscale.example.com',
    willUse: (address: string) => `Connects to ${address}`,
    duplicate: (label: string) => `“${label}” already uses this address.`,
    httpTitle: 'This address is not encrypted',
    httpBody:
      'Anyone on the network between this phone and the server can read the key and take over your tailnet.',
    httpAccept: 'Use http anyway',
    httpRequired: 'Accept the warning, or use https.',
    pastedTitle: 'This address came with the key that you pasted',
    pastedBody: 'Whoever runs it gets the key, so check that it is your server.',
    pastedToo: (host: string) => `${host} came with the key that you pasted: check that it is your server.`,
    pastedAccept: (host: string) => `Send the key to ${host}`,
    pastedRequired: 'Accept this address, or type another.',
    unused: {
      address: 'The paste names another address. Yours is unchanged.',
      key: 'The paste held another key, so nothing was changed. To use that key, paste it into API key.',
      severalKeys: 'The paste held several keys, so nothing was changed. Copy just one.',
    },
    addsAnother: (label: string) =>
      `“${label}” is saved. This address adds another server, with its own key.`,
    leaveSaved: (label: string) => `“${label}” is saved. What you have entered since is not.`,
    apiKey: 'API key',
    keyKept: 'Using saved key',
    secretsAgain:
      'The address has changed, so enter the key and any header values again. Saved secrets never go to a new address.',
    secretsMissing: 'This device no longer has the saved key or header values. Enter them again.',
    showKey: 'Show key',
    hideKey: 'Hide key',
    paste: 'Paste',
    clipboardEmpty: 'There is no text to paste.',
    commandIntro: 'Make a key on the server. It lasts 90 days by default.',
    command: 'headscale apikeys create',
    commandName: 'command',
    advanced: 'Advanced',
    fixFields: 'Some fields need fixing',
    test: 'Test connection',
    saved: (version: string) => `Connected to Headscale ${version}`,
    savedHint: 'The server is saved.',
  },
  sameServer: {
    title: (label: string) => `Is this still “${label}”?`,
    evidence: {
      same: (host: string) =>
        `${host} has users or nodes that you saw before, so it is the same server or a copy of it.`,
      different: (host: string) =>
        `${host} has none of the users and nodes that you saw before, so it looks like another server.`,
      unknown: (host: string) => `This device has no users or nodes to compare ${host} with.`,
    },
    consequences: (label: string) =>
      `The same server keeps its policy draft and unfinished changes. Another server is added to the list with none, and “${label}” stays as it is.`,
    same: 'Same server',
    another: 'Another server',
    added: (label: string) => `Added a server. “${label}” is unchanged.`,
  },
  keyExpiry: {
    title: 'Key expiry',
    body: 'The app does not read it from the server. “headscale apikeys list” shows it. You are warned from 14 days before.',
    field: 'Expires',
    example: 'YYYY-MM-DD or 365d',
    reads: (date: string) => `Expires on ${date}`,
    emptyHint: 'Left empty, the 90-day default is assumed.',
    unreadable: 'Write the date as year-month-day, or a lifetime such as 365d.',
    inThePast: 'That day has passed.',
    assumed: (date: string) => `${date}, assumed from the 90-day default`,
    outlived: (date: string) => `Unknown: the key still worked after ${date}`,
    warning: ({ daysLeft, isAssumed }: { daysLeft: number; isAssumed: boolean }) => {
      if (daysLeft < 0) return isAssumed ? 'Key may have expired' : 'Key has expired';
      const when = ['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`;
      return `Key ${isAssumed ? 'may expire' : 'expires'} ${when}`;
    },
    assumedFrom: (added: string) =>
      `This is an assumption: keys last 90 days by default, and this one was added on ${added}.`,
    noted: (date: string) => `You noted ${date}.`,
    advice: 'Only a new key, made on the server, lets the app in after that.',
    note: 'Set date',
  },
  address: {
    missing: 'Enter the server’s address.',
    invalid: 'This is not a web address. It should look like headscale.example.com.',
    spaces: 'An address has no spaces in it.',
    port: 'The port must be a number from 1 to 65535.',
    scheme: (scheme: string) => `${scheme} addresses do not work here. Use https or http.`,
    userInfo: 'Remove the user:password@ part. For an access proxy, add a header under Advanced.',
    tooLong: `An address can have at most ${MAX_ADDRESS_LENGTH} characters.`,
  },
  apiKey: {
    missing: 'Enter an API key.',
    preAuthKey: 'This is a pre-auth key, which joins a device. The app needs an API key.',
    tailscaleKey: 'This is a Tailscale key. The app needs a Headscale API key.',
    maskedPrefix: 'This is a key’s masked prefix. Headscale shows the whole key only once, when it is made.',
    isAddress: 'This is an address, not a key.',
    oddCharacters: 'This has characters that no API key has. Copy the key again.',
    tooLong: `A key can have at most ${MAX_KEY_LENGTH} characters.`,
  },
  headers: {
    intro: 'Extra headers go with every request, for an access proxy. They are stored as the key is.',
    add: 'Add header',
    title: (place: number) => `header ${place}`,
    name: (place: number) => `Header ${place} name`,
    value: (place: number) => `Header ${place} value`,
    valueKept: 'Using saved value',
    badName: 'A header name has only letters, digits and hyphens.',
    badValue: 'A header value has only plain ASCII characters, on one line.',
    authorization: 'Authorization carries the API key, so it cannot be set here.',
    reserved: (name: string) => `The app sets ${name} itself.`,
    repeated: 'This header is already listed.',
    missingValue: 'Enter the header’s value.',
    tooLong: `Headers can have about ${figure(MAX_HEADERS_LENGTH)} characters in all.`,
  },
  check: {
    title: 'Connection check',
    steps: {
      address: 'Address',
      reach: 'Reach the server',
      headscale: 'Headscale API',
      key: 'Key',
      version: 'Version',
      policy: 'Policy mode',
    },
    states: {
      waiting: 'not checked',
      running: 'checking',
      passed: 'passed',
      warning: 'passed with a warning',
      failed: 'failed',
    },
    keystoreFailed: 'Cannot read the saved key',
    copyDetails: 'Copy details',
    localNetworkTitle: 'This address is on a local network',
    localNetworkBody:
      'Join that network, and check that the app is allowed Local Network access in system settings.',
    openSettings: 'Open system settings',
  },
  cause: {
    nameNotFound: {
      what: 'The host name was not found.',
      fix: 'Check its spelling. A private name needs the DNS or VPN that knows it.',
    },
    refused: {
      what: 'The host refused the connection, or this phone has no route to it.',
      fix: 'Check the port, that Headscale or its proxy is running, and which network this phone is on.',
    },
    timeout: {
      what: 'There was no answer within 15 seconds.',
      fix: 'Check the address, this phone’s connection, and any firewall on the way.',
    },
    network: {
      what: 'The connection failed.',
      fix: 'Likely causes: this phone is offline, the address or port is wrong, or the server is down.',
    },
    browser: {
      what: 'The browser gave no reason.',
      fix: 'The server may be down. Browsers also cannot call Headscale directly: run “npm run preview -- URL” and add the preview’s address.',
    },
    notHttp: {
      what: 'What answered does not speak plain HTTP. It may be the gRPC port.',
      fix: 'Use the address that devices log in to (server_url).',
    },
    notTls: {
      what: 'This port does not speak https.',
      fix: 'Use the https port, or http on a network that you trust.',
    },
    needsTls: { what: 'This port speaks only https.', fix: 'Use https in the address.' },
    certificateName: {
      what: 'The certificate is for another name.',
      fix: 'Use the name that the certificate was issued for, or issue one for this name.',
    },
    certificateExpired: {
      what: 'The certificate has expired.',
      fix: 'Renew it on the server, and check this phone’s date.',
    },
    certificatePrivate: { what: 'The certificate is self-signed or from a private CA.', fix: INSTALL_CA },
    certificateChain: {
      what: 'The certificate does not lead to a trusted CA: its chain is incomplete, or the CA is private.',
      fix: `Serve the full chain (fullchain.pem). For a private CA: ${INSTALL_CA}`,
    },
    handshake: {
      what: 'No secure connection could be set up.',
      fix: 'This port may speak only plain http. If it does speak https, check its TLS settings and that it serves this name.',
    },
    certificate: {
      what: 'The certificate was not accepted.',
      fix: 'Likely causes: a private CA, an incomplete chain, an expired certificate, or one for another name.',
    },
    redirect: {
      what: 'The address redirects elsewhere, and the app never sends the key after a redirect.',
      fix: 'If you trust the target, use it as the address.',
    },
    signIn: {
      what: 'This looks like a proxy’s sign-in page.',
      fix: 'Let /api/ through the proxy, or add its service token under Advanced.',
    },
    basicChallenge: {
      what: 'A proxy asks for a user name and password.',
      fix: 'Headscale needs the Authorization header for its key, so exempt /api/ from Basic authentication.',
    },
    proxyRefused: {
      what: 'This refusal is not in Headscale’s words, so a proxy may be refusing.',
      fix: 'Check the proxy’s access rules and any extra headers, then the key.',
    },
    keyRejected: {
      what: 'The key is wrong, expired or revoked.',
      fix: 'Make a new one with “headscale apikeys create”. Keys from 0.23 and 0.24 stop working on 0.28.',
    },
    keyMissing: {
      what: 'The key is not in this device’s keystore.',
      fix: 'Keys are left out of backups. Enter it again.',
    },
    keystore: {
      what: 'This device’s keystore gave an error, so nothing was sent.',
      fix: 'Unlock the device and try again. If it goes on, enter the key again.',
    },
    cut: {
      what: 'The reply broke off before its end.',
      fix: 'Try again on a steadier connection.',
    },
    rateLimited: {
      what: 'A proxy is limiting how often this phone may ask.',
      fix: 'Wait a moment. If it goes on, choose a slower auto-refresh or raise the proxy’s limit for /api/.',
    },
    gateway: {
      what: 'A proxy answered, but Headscale behind it did not.',
      fix: 'Check that Headscale is running, and the proxy’s upstream address.',
    },
    serverError: { what: 'Headscale answered with an error.', fix: 'Check its log and its database.' },
    otherError: {
      what: 'The server answered with an error.',
      fix: 'Check the logs of the proxy and of Headscale.',
    },
    grpcPort: {
      what: 'This looks like the gRPC port.',
      fix: 'Use the address that devices log in to (server_url).',
    },
    metricsPort: {
      what: 'This is a metrics port.',
      fix: 'Use the address that devices log in to (server_url).',
    },
    notFound: {
      what: 'There is no API at this path.',
      fix: 'Use the address that devices log in to, and check that the proxy passes /api/ on.',
    },
    webPage: {
      what: 'A web page answered in place of the API.',
      fix: 'It may be a web console, a sign-in page or another site. Use the address that devices log in to.',
    },
    notHeadscale: {
      what: 'The reply is not what Headscale’s v1 API sends.',
      fix: 'Check the address, and any proxy that changes replies.',
    },
    tooLarge: {
      what: 'The reply is over the 64 MiB limit.',
      fix: 'Check that the address leads to Headscale.',
    },
  },
};
