import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PictureProps } from '../services/views';

/** expo-image keeps what it has shown on disk, so opened articles keep their pictures offline. */
export function Picture({ url, fit }: PictureProps): ReactElement {
  return <Image source={url} contentFit={fit} style={StyleSheet.absoluteFill} />;
}

export function clearPictureCache(): Promise<boolean> {
  return Image.clearDiskCache();
}
