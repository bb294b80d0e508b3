/** Expo's web view may read any of the app's files and open any address, and has no setting against either. */
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src file:; form-action 'none'; base-uri 'none'";

/** For the page on a phone, once its script has loaded. */
export function confinePage(): void {
  // A development build is served, and reloaded, over the network.
  if (!__DEV__) {
    const meta = Object.assign(document.createElement('meta'), {
      httpEquiv: 'Content-Security-Policy',
      content: POLICY,
    });
    document.head.append(meta);
  }
  // A link that is dropped beside the text would be opened in its place.
  for (const type of ['dragover', 'drop']) addEventListener(type, (event) => event.preventDefault());
  // iOS scrolls the page to clear a keyboard that the app has already made room for.
  addEventListener('scroll', () => scrollTo(0, 0));
  // The keyboard must not come back over the app lock.
  document.addEventListener('visibilitychange', () => (document.activeElement as HTMLElement | null)?.blur());
}
