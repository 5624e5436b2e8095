import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { guidanceFor, type Guidance } from '../../model/ar/guidance';
import { directionOf } from '../../model/ar/pose';
import type { Target } from '../../model/ar/target';
import { compassPointOf } from '../../model/words/directions';
import { useServices } from '../../services/ServicesContext';
import type { Aim } from './useAim';

/** The pose is looked at on a timer of its own, so the words do not follow the sensor's rate. */
const LOOK_MS = 300;

/** Long enough for a screen reader to finish its sentence. */
const SPEECH_GAP_MS = 2000;

/** Says which way to turn, aloud too, and taps on finding the target. Null until there is something to say. */
export function useGuidance(
  { pose }: Aim,
  target: Target | null,
  isSilent: boolean,
): string | null {
  const { t } = useWording();
  const { feedback, clock } = useServices();
  const [guidance, setGuidance] = useState<Guidance | null>(null);
  const lastSpeech = useRef({ text: '', atMs: -Infinity });

  const wordsFor = (step: Guidance, { kind }: Target): string =>
    t(step === 'found' ? `ar.found.${kind}` : `ar.guide.${step}`);

  const look = useEffectEvent(() => {
    const current = pose.get();
    if (!current || !target) return;

    const step = guidanceFor(current, target, guidance === 'found');
    setGuidance(step);
    if (isSilent) return;
    if (step === 'found' && guidance !== 'found') feedback.hapticTap();

    const direction = t(`compass.name.${compassPointOf(directionOf(current.forward).azimuthDeg)}`);
    const speech = {
      text: t('ar.facing', { direction, guidance: wordsFor(step, target) }),
      atMs: clock.nowMs(),
    };
    if (
      speech.text !== lastSpeech.current.text &&
      speech.atMs - lastSpeech.current.atMs >= SPEECH_GAP_MS
    ) {
      lastSpeech.current = speech;
      feedback.announce(speech.text);
    }
  });

  useEffect(() => {
    const timer = setInterval(() => look(), LOOK_MS);
    return () => clearInterval(timer);
  }, []);

  return guidance && target && wordsFor(guidance, target);
}
