import type { Wording } from '../../i18n/wording';
import type { Units } from '../settings';

const KM_PER_MILE = 1.609344;

/** A figure in the user's units, and in the other ones. */
export interface Measure {
  value: string;
  note: string;
}

export function distanceMeasure({ t }: Wording, km: number, units: Units): Measure {
  return inOrder(
    units,
    t('units.km', { value: Math.round(km) }),
    t('units.mi', { value: Math.round(km / KM_PER_MILE) }),
  );
}

export function speedMeasure({ t }: Wording, kmh: number, units: Units): Measure {
  return inOrder(
    units,
    t('units.kmh', { value: Math.round(kmh) }),
    t('units.mph', { value: Math.round(kmh / KM_PER_MILE) }),
  );
}

function inOrder(units: Units, metric: string, imperial: string): Measure {
  return units === 'metric' ? { value: metric, note: imperial } : { value: imperial, note: metric };
}
