import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import { isForAnApp, loadsInPage, openInAnotherApp } from './pageLinks';

export interface WebPageProps {
  url: string;
  /** What a screen reader calls the page. */
  title: string;
  /** Shown when the page cannot appear inside the app. Call `openInBrowser` from a tap. */
  renderFallback: (openInBrowser: () => Promise<void>) => ReactNode;
  /** Reaching a path that starts with this calls `onEnd`. */
  endsAt?: string;
  onEnd?: () => void;
  /** The page has asked for another app, such as a bank's. */
  onHandOver?: (wasTaken: boolean) => void;
}

/**
 * A web page that fills its parent. The page has no channel to the app, so a screen learns the
 * outcome of a checkout or an onboarding by asking the server.
 */
export function WebPage({ url, title, renderFallback, endsAt, onEnd, onHandOver }: WebPageProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const fail = () => setFailedUrl(url);

  function endIfAt(address: string) {
    const isEnd = !!endsAt && address.replace(/^https?:\/\/[^/?#]*/, '').startsWith(endsAt);
    if (isEnd) onEnd?.();
    return isEnd;
  }

  function handOver(address: string) {
    if (isForAnApp(address)) openInAnotherApp(address).then(onHandOver);
  }

  const openWindow: WebViewProps['onOpenWindow'] = event => handOver(event.nativeEvent.targetUrl);

  function shouldLoad(address: string) {
    if (loadsInPage(address)) return !endIfAt(address);
    handOver(address);
    return false;
  }

  if (failedUrl === url) {
    return renderFallback(() => Linking.openURL(url));
  }
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      startInLoadingState
      // Whatever this list leaves out never reaches `shouldLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => shouldLoad(request.url)}
      // Android does not ask before it posts a form.
      onLoadStart={({ nativeEvent }) => endIfAt(nativeEvent.url)}
      // iOS loads a new window's address in this one, and asks first. Android does neither.
      onOpenWindow={Platform.OS === 'android' ? openWindow : undefined}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
