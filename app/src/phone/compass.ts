import { watchHeadingAsync, type LocationSubscription } from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import type { Compass, CompassQuality } from '../services/sensors';
import { location } from './location';

/** On both platforms, 0 and 1 are the poor grades of four. */
const LOWEST_GOOD_GRADE = 2;

const FIELD_INTERVAL_MS = 1000;

export const compass: Compass = {
  watchQuality(listener) {
    const quality: CompassQuality = {};
    const heading = watchGrade((grade) => {
      quality.isAccurate = grade >= LOWEST_GOOD_GRADE;
    }).catch(() => null);

    Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
    const field = Magnetometer.addListener(({ x, y, z }) =>
      listener({ ...quality, fieldMicrotesla: Math.hypot(x, y, z) }),
    );

    return () => {
      field.remove();
      void heading.then((subscription) => subscription?.remove());
    };
  },
};

async function watchGrade(listener: (grade: number) => void): Promise<LocationSubscription | null> {
  if ((await location.permission.status()) !== 'granted') return null;
  return watchHeadingAsync(({ accuracy }) => listener(accuracy));
}
