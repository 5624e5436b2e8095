import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { StreamPlayer } from './StreamPlayer';

jest.mock('expo-application', () => ({ applicationId: 'app.Example' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));

const onStatus = jest.fn();

function youTubeView() {
  render(<StreamPlayer url="https://www.youtube.com/watch?v=abc" onStatus={onStatus} />);
  return screen.UNSAFE_getByType('WebView').props;
}

test("YouTube gets the app's id as its Referer", () => {
  expect(youTubeView().source).toEqual({
    baseUrl: 'https://app.example',
    html: expect.stringContaining('/embed/abc?'),
  });
});

test("only the page's known messages are passed on", () => {
  const { onMessage } = youTubeView();

  onMessage({ nativeEvent: { data: 'anything' } });
  onMessage({ nativeEvent: { data: 'failed' } });

  expect(onStatus.mock.calls).toEqual([['failed']]);
});

test('no other page loads in the player', () => {
  const { onShouldStartLoadWithRequest } = youTubeView();

  expect(onShouldStartLoadWithRequest({ url: 'https://app.example/', isTopFrame: true })).toBe(
    true,
  );
  expect(
    onShouldStartLoadWithRequest({ url: 'https://app.example.other.example/', isTopFrame: true }),
  ).toBe(false);
});

test('an HLS stream reports its errors', () => {
  const addListener = jest.fn(() => ({ remove() {} }));
  useVideoPlayer.mockReturnValue({ addListener });
  render(<StreamPlayer url="https://stream.example/live.m3u8" onStatus={onStatus} />);

  const [, listener] = addListener.mock.calls.find(([event]) => event === 'statusChange');
  listener({ status: 'error' });

  expect(onStatus).toHaveBeenCalledWith('failed');
});
