import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { statusText } from '../../model/words/sighting';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { space, TOUCH_TARGET, usePalette } from '../../ui/theme';
import type { Aim } from './useAim';
import { useGuidance } from './useGuidance';
import type { Scene } from './useScene';

/** Any larger, and the panel would cover the middle of the view, where the station is. */
const MAX_TEXT_GROWTH = 1.4;

interface Props {
  aim: Aim;
  scene: Scene;
  /** While the user reads something else, nothing is spoken over it. */
  isSilent: boolean;
}

export function GuidancePanel({ aim, scene, isSilent }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { sighting, target, nowMs } = scene;
  const guidance = useGuidance(aim, target, isSilent);

  function status(): string {
    if (!sighting) return t(target ? 'ar.notVisible' : 'empty.outOfDate');
    const text = statusText(wording, sighting, nowMs);
    if (sighting.isTest) return `${t('sighting.test')} · ${text}`;
    return Date.parse(sighting.start) > nowMs ? t('ar.appears', { countdown: text }) : text;
  }

  return (
    <Card
      accessible
      style={{
        gap: 0,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        padding: space.s,
        backgroundColor: usePalette().glass,
      }}
    >
      {guidance ? (
        <Text variant="heading" centered maxFontSizeMultiplier={MAX_TEXT_GROWTH}>
          {guidance}
        </Text>
      ) : null}
      <Text
        variant="small"
        color={sighting ? 'station' : 'muted'}
        centered
        maxFontSizeMultiplier={MAX_TEXT_GROWTH}
      >
        {status()}
      </Text>
    </Card>
  );
}
