import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { useBottomInset } from '../contexts/BottomInsetContext';
import type { HtmlViewProps } from './types';

/** The URL under which iOS loads `source.html`. Android does not ask before loading it. */
const DOCUMENT_URL = 'about:blank';

export function NativeHtmlView({ html, title, onPressLink }: HtmlViewProps): ReactNode {
  const bottomInset = useBottomInset();

  function shouldStartLoad({ url }: WebViewNavigation): boolean {
    if (url.startsWith('https://')) onPressLink(url);
    return url === DOCUMENT_URL;
  }

  return (
    <WebView
      source={{ html }}
      accessibilityLabel={title}
      javaScriptEnabled={false}
      // The library passes a URL outside this list to Linking, whatever its scheme, without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // A link preview and a second window would each load a page inside the app.
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      containerStyle={{ marginBottom: bottomInset }}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which flashes in dark mode before the document paints.
  webView: { backgroundColor: 'transparent' },
});
