/** What becomes of an address that a page in the web view goes to. */
import { Linking } from 'react-native';

/** 3-D Secure draws its challenge in frames at `about:srcdoc`, `about:blank` and the like. */
const OF_THE_PAGE = /^(https?|about|blob|data):/i;
const WEB = /^https?:/i;
const ANY_SCHEME = /^[a-z][a-z\d+.-]*:/i;
/** These run code or read the phone's files, and name no app. */
const UNSAFE = /^(javascript|vbscript|file|filesystem|content|jar|view-source|about|blob|data):/i;
const INTENT = /^intent:(.*)#Intent;(.*)end;?$/i;

export const loadsInPage = (url: string) => OF_THE_PAGE.test(url);

export const isForAnApp = (url: string) => ANY_SCHEME.test(url) && !UNSAFE.test(url);

/**
 * React Native opens only plain addresses. So Android's `intent://pay#Intent;scheme=upi;end` is
 * tried as `upi://pay`, and then as the web page that it names for a phone without the app.
 */
function unwrapIntent(url: string) {
  const [, target, extras] = INTENT.exec(url) ?? [];
  if (target === undefined) return [url];
  const fields = new URLSearchParams(extras?.replaceAll(';', '&'));
  const scheme = fields.get('scheme');
  const fallback = fields.get('S.browser_fallback_url') ?? '';
  return [scheme ? `${scheme}:${target}` : target, ...(WEB.test(fallback) ? [fallback] : [])];
}

/**
 * Gives whether an app took it. `canOpenURL` would not do: it denies every scheme that
 * the app has not declared, and each bank has its own.
 */
export async function openInAnotherApp(url: string) {
  for (const link of unwrapIntent(url).filter(isForAnApp)) {
    const opened = await Linking.openURL(link).then(
      () => true,
      () => false,
    );
    if (opened) return true;
  }
  return false;
}
