import { Linking } from 'react-native';
import type { WebPageProps } from './WebPage';

const fillParent = { flex: 1, width: '100%', border: 0 };

/**
 * Only our own pages are framed. A gateway's may refuse to be, and a browser does not tell the
 * parent when one does, so those open in a new tab.
 */
export function WebPage({ url, title, renderFallback }: WebPageProps) {
  const { origin } = window.location;
  if (new URL(url, origin).origin !== origin) {
    return renderFallback(() => Linking.openURL(url));
  }
  return <iframe src={url} title={title} style={fillParent} />;
}
