import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

export type CameraAccess = 'undecided' | 'granted' | 'refused';

/** Reads the permission at each return to the screen. It prompts only once, as Android's prompt itself causes a return. */
export function useCameraAccess({
  isInView,
  mayAsk,
}: {
  isInView: boolean;
  mayAsk: boolean;
}): CameraAccess {
  const { cameraPermission } = useServices();
  const [access, setAccess] = useState<CameraAccess>('undecided');
  const hasAsked = useRef(false);

  useEffect(() => {
    async function readAccess(): Promise<CameraAccess> {
      let status = await cameraPermission.status();
      if (status === 'askable' && !hasAsked.current) {
        if (!mayAsk) return 'undecided';
        hasAsked.current = true;
        status = await cameraPermission.request();
      }
      return status === 'granted' ? 'granted' : 'refused';
    }
    if (isInView) void readAccess().then(setAccess);
  }, [cameraPermission, isInView, mayAsk]);

  return access;
}
