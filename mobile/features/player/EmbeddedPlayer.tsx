import type { VideoReference } from '@cuebook/core/source';
import { SECOND_MS } from '@cuebook/core/time';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { createEmbeddedPage, isPlayerUrl, playerMessageSchema } from './embeddedPage';
import { usePlayback } from './usePlayback';

export interface EmbeddedPlayerProps {
  video: VideoReference;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The site's own scripts can post messages too.
    return null;
  }
}

/** The site's own player under the nearest playback's control, filling its parent. */
export function EmbeddedPlayer({ video }: EmbeddedPlayerProps): ReactElement {
  const playback = usePlayback();
  const webView = useRef<WebView>(null);
  const detachPlayer = useRef<() => void>(null);
  const [page] = useState(() => createEmbeddedPage(video, playback.store.getState().positionMs));
  useEffect(() => () => detachPlayer.current?.(), []);

  function callControl(name: string, argument?: number): void {
    webView.current?.injectJavaScript(`window.controls?.${name}(${argument ?? ''}); true;`);
  }

  function handleMessage(event: WebViewMessageEvent): void {
    const message = playerMessageSchema.safeParse(parseJson(event.nativeEvent.data)).data;
    if (message?.type === 'position') playback.reportPosition(message.seconds * SECOND_MS);
    if (message?.type === 'playing') playback.reportPlaying(message.isPlaying);
    if (message?.type === 'error') playback.reportFailure(true);
    if (message?.type === 'ready') {
      detachPlayer.current = playback.attachPlayer({
        play: () => callControl('play'),
        pause: () => callControl('pause'),
        seekTo: (timeMs) => callControl('seekTo', timeMs / SECOND_MS),
        setRate: (rate) => callControl('setRate', rate),
      });
    }
  }

  return (
    <WebView
      ref={webView}
      testID="embedded-player"
      source={page.source}
      injectedJavaScript={page.script}
      onMessage={handleMessage}
      onError={() => playback.reportFailure(true)}
      // A URL outside `originWhitelist` would open in the browser; the handler refuses it instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        isTopFrame === false || isPlayerUrl(url)
      }
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={{ backgroundColor: 'black' }}
    />
  );
}
