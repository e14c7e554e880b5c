import { useState, type ReactElement } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { WebView } from 'react-native-webview';

export type DocumentViewProps = {
  html: string;
  label: string;
  background: string;
  /** When this changes, pictures that failed are tried again. */
  pictureAttempt: number;
  onLink: (url: string) => void;
};

const NEAR_TOP = 48;

export function DocumentView({ html, label, background, pictureAttempt, onLink }: DocumentViewProps): ReactElement {
  // With scripts off only a reload fetches a picture again, so it waits until the reader has no place to lose.
  const [isAtTop, setIsAtTop] = useState(true);
  const [loadedAttempt, setLoadedAttempt] = useState(pictureAttempt);
  if (isAtTop && loadedAttempt !== pictureAttempt) setLoadedAttempt(pictureAttempt);

  // The system may end the view's process to free memory. Android cannot use that view again.
  const [life, setLife] = useState(0);
  function replaceView(): void {
    setLife(life + 1);
    setIsAtTop(true);
  }

  return (
    <WebView
      key={life}
      source={{ html: `${html}<!-- ${loadedAttempt} -->` }}
      accessibilityLabel={label}
      style={{ backgroundColor: background }}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      decelerationRate={0.998}
      // The document already follows the text size; Android would apply it again.
      textZoom={100}
      onScroll={({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        setIsAtTop(nativeEvent.contentOffset.y < NEAR_TOP)
      }
      onRenderProcessGone={replaceView}
      onContentProcessDidTerminate={replaceView}
      // The document's links ask for a new window, which native code refuses at once.
      // Android would load any other link in place if JavaScript took 250 ms to refuse it.
      onOpenWindow={({ nativeEvent }) => onLink(nativeEvent.targetUrl)}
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
