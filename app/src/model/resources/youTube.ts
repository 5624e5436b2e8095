const YOUTUBE_HOST = /(^|\.)(youtube\.com|youtube-nocookie\.com|youtu\.be)$/;
const PLAIN_ID = /^[\w-]+$/;

export const YOUTUBE_EMBED_ORIGIN = 'https://www.youtube-nocookie.com';

/** The embed address for a YouTube video or channel stream, or null for any other address. */
export function youTubeEmbedUrl(address: string): string | null {
  const { hostname, pathname, searchParams } = new URL(address);
  if (!YOUTUBE_HOST.test(hostname)) return null;

  const channelId = searchParams.get('channel');
  const id = channelId ?? searchParams.get('v') ?? pathname.split('/').filter(Boolean).at(-1) ?? '';
  if (!PLAIN_ID.test(id)) return null;
  return `${YOUTUBE_EMBED_ORIGIN}/embed/${channelId ? `live_stream?channel=${id}` : id}`;
}

/** A page that holds only the player, and posts each `StreamStatus` to the app. */
export function youTubePage(embedUrl: string, origin: string): string {
  const source = new URL(embedUrl);
  const options = { enablejsapi: '1', autoplay: '1', mute: '1', playsinline: '1', origin };
  for (const [name, value] of Object.entries(options)) source.searchParams.set(name, value);

  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: black }</style>
<iframe id="player" src="${source.toString()}" allow="autoplay; fullscreen" referrerpolicy="strict-origin-when-cross-origin"></iframe>
<script>
  function report(status) { window.ReactNativeWebView.postMessage(status); }
  function onYouTubeIframeAPIReady() {
    new YT.Player('player', { events: {
      onError: () => report('failed'),
      onAutoplayBlocked: () => report('playing'),
      onStateChange: ({ data }) => {
        if (data === YT.PlayerState.ENDED) report('failed');
        if (data === YT.PlayerState.BUFFERING) report('loading');
        if (data === YT.PlayerState.PLAYING || data === YT.PlayerState.PAUSED) report('playing');
      },
    } });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="report('failed')"></script>`;
}
