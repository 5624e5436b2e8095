import { youTubeEmbedUrl } from './youTube';

test.each([
  ['https://www.youtube.com/watch?v=abc_DEF-123', 'abc_DEF-123'],
  ['https://youtu.be/abc_DEF-123?si=x', 'abc_DEF-123'],
  ['https://m.youtube.com/live/abc_DEF-123/', 'abc_DEF-123'],
  ['https://www.youtube.com/embed/live_stream?channel=UC123', 'live_stream?channel=UC123'],
])('%s is embedded as %s', (address, path) => {
  expect(youTubeEmbedUrl(address)).toBe(`https://www.youtube-nocookie.com/embed/${path}`);
});

test.each([
  'https://stream.example/live.m3u8',
  'https://notyoutube.com/watch?v=abc',
  'https://www.youtube.com/watch?v="><script>',
])('%s is not embedded', (address) => {
  expect(youTubeEmbedUrl(address)).toBeNull();
});
