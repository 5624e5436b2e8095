import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { permissionFrom } from './permission';

export const cameraPermission = permissionFrom(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);

/** The projection counts on an unzoomed image that fills the view. On Android, a `ratio` would letterbox it. */
export function CameraPreview(): ReactElement {
  return <CameraView facing="back" zoom={0} style={StyleSheet.absoluteFill} />;
}
