import { HOUR_MS } from '@sighting/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { clockText, localTime } from '../../model/words/time';
import { useSetting } from '../../state/settings';
import { IconButton } from '../../ui/IconButton';
import { List, ListRow, SwitchRow } from '../../ui/List';

export function QuietHours(): ReactElement {
  const { t } = useWording();
  const [isOn, setIsOn] = useSetting('quietHoursOn');
  return (
    <List>
      <SwitchRow
        label={t('notifications.quiet')}
        note={t('notifications.quietText')}
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && <HourStepper setting="quietFromHour" />}
      {isOn && <HourStepper setting="quietUntilHour" />}
    </List>
  );
}

function HourStepper({ setting }: { setting: 'quietFromHour' | 'quietUntilHour' }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [hour, setHour] = useSetting(setting);
  const [otherEnd] = useSetting(setting === 'quietFromHour' ? 'quietUntilHour' : 'quietFromHour');
  const label = t(`notifications.${setting}`, {
    time: clockText(wording, localTime(hour * HOUR_MS, 'utc')),
  });

  /** The two ends never meet, which would leave no quiet hours at all. */
  function step(hours: number): void {
    const next = (hour + hours + 24) % 24;
    setHour(next === otherEnd ? (next + hours + 24) % 24 : next);
  }

  return (
    <ListRow label={label}>
      <IconButton
        icon={Minus}
        label={t('notifications.earlier', { label })}
        onPress={() => step(-1)}
      />
      <IconButton icon={Plus} label={t('notifications.later', { label })} onPress={() => step(1)} />
    </ListRow>
  );
}
