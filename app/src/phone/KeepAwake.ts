import { useKeepAwake } from 'expo-keep-awake';

export function KeepAwake(): null {
  // This unmounts as the app leaves the foreground, when Android may have no activity to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
