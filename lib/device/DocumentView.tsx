import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export type DocumentViewProps = { html: string; label: string; background: string; onLink: (url: string) => void };

export function DocumentView({ html, label, background, onLink }: DocumentViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={label}
      style={{ backgroundColor: background }}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      decelerationRate={0.998}
      // The document already follows the text size; Android would apply it again.
      textZoom={100}
      // The library opens whatever is not listed by itself, unchecked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => {
        if (url === 'about:blank') return true;
        onLink(url);
        return false;
      }}
    />
  );
}
