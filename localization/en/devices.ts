export const devices = {
  devices: {
    connect: 'Connect a device',
    intro: (name: string) => `Send ${name} the instructions, then approve the link that comes back.`,
    introOidc: (name: string) => `${name} signs in with their own account, so there is nothing to approve.`,
    noDeviceYet: 'The new user has no device yet',
    onDevice: 'On the device',
    instructions: (address: string, command: string, signsIn: boolean) =>
      [
        '1. Install Tailscale: https://tailscale.com/download',
        `2. On a phone or Mac, add an account with a custom (alternate) server:\n${address}\nOn Linux or Windows, run:\n${command}`,
        signsIn
          ? '3. Sign in with your account on the page that opens.'
          : '3. Send me the link that it shows or opens, and leave it waiting. The link lasts 15 minutes.',
      ].join('\n\n'),
    addressNote:
      'This is the address that the app uses. If devices log in to another (server_url), send that.',
    share: 'Share',
    shareFailed: 'Could not share. Copy the text instead.',
    copyInstructions: 'Copy instructions',
    approve: 'Approve it',
    link: 'Sign-in link',
    linkExample: 'https://…/register/…',
    linkHint: (name: string) =>
      `Approve only a link that you expect: that device gets the access of ${name}.`,
    notALink: 'This is not a sign-in link. It has /register/ in it.',
    wrongLink: (version: string) => `This link is cut short, or is not from Headscale ${version}.`,
    severalLinks: 'This holds several links. Paste one at a time.',
    otherOrigin: (origin: string) => `This link is for ${origin}`,
    otherOriginHint: 'The command works only if that is another address of this server.',
    runOnServer: 'Run this on the server',
    copyCommand: 'Copy command',
    thenRefresh: 'The device then appears under Nodes.',
    nameShared:
      'Headscale approves a device by its user’s name, and another user has this name. Rename one of them first.',
    nameUnusable:
      'Headscale approves a device by its user’s name, and this one cannot be put in a command. Rename the user first.',
  },
};
