import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StreamPlayerProps, StreamStatus } from '../../services/views';

const STREAM_STATUS: Record<VideoPlayerStatus, StreamStatus> = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'playing',
  error: 'failed',
};

export function HlsPlayer({ url, onStatus }: StreamPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => onStatus(STREAM_STATUS[status]));
  // Android's default surface ignores its parent's opacity, by which night vision dims it.
  return <VideoView player={player} surfaceType="textureView" style={StyleSheet.absoluteFill} />;
}
