import { applicationId } from 'expo-application';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { YOUTUBE_EMBED_ORIGIN, youTubePage } from '../../model/resources/youTube';
import type { StreamPlayerProps } from '../../services/views';

/** YouTube refuses a player whose Referer is not the app's id. The page's base address supplies it. */
const ORIGIN = `https://${applicationId}`.toLowerCase();

function isPartOfPlayer(url: string): boolean {
  return (
    url === 'about:blank' ||
    [ORIGIN, YOUTUBE_EMBED_ORIGIN].some((origin) => `${url}/`.startsWith(`${origin}/`))
  );
}

function openOutside(url: string): void {
  if (url.startsWith('https://')) void Linking.openURL(url);
}

export function YouTubePlayer({ url, onStatus }: StreamPlayerProps): ReactElement {
  const fail = (): void => onStatus('failed');
  return (
    <WebView
      source={{ html: youTubePage(url, ORIGIN), baseUrl: ORIGIN }}
      style={{ backgroundColor: 'black' }}
      incognito
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      onMessage={({ nativeEvent: { data } }) => {
        if (data === 'loading' || data === 'playing' || data === 'failed') onStatus(data);
      }}
      onShouldStartLoadWithRequest={(request) => {
        const staysInside = request.isTopFrame === false || isPartOfPlayer(request.url);
        if (!staysInside) openOutside(request.url);
        return staysInside;
      }}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
    />
  );
}
