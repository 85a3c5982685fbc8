import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  url: string;
  /** What a screen reader calls the page. */
  title: string;
  /** Shown when the page cannot appear inside the app. Call `openInBrowser` from a tap. */
  renderFallback: (openInBrowser: () => Promise<void>) => ReactNode;
}

/**
 * A web page that fills its parent. The page has no channel to the app, so a screen learns the
 * outcome of a checkout or an onboarding by asking the server.
 */
export function WebPage({ url, title, renderFallback }: WebPageProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const fail = () => setFailedUrl(url);

  if (failedUrl === url) {
    return renderFallback(() => Linking.openURL(url));
  }
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      startInLoadingState
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
