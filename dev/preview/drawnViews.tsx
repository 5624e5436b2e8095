/** Drawn stand-ins for the camera, the stream and the sample posts' photographs. */
import type { PictureProps, StreamPlayerProps } from '@sighting/app/src/services/views';
import { useEffect, type ReactElement } from 'react';

const limb = (glow: string, ground: string): string =>
  `radial-gradient(ellipse 140% 100% at 45% 145%, ${ground} 86%, ${glow} 91%, #10204a 96%, #03050d 108%)`;

const DAYLIT_EARTH = limb('#bfe0ff', '#2f6fc2');

const SAMPLE_PICTURES: Record<string, string> = {
  'https://pictures.example/sunrise': limb('#ff9d4a', '#0a1226'),
  'https://pictures.example/aurora': limb('#4df0a0', '#0a1a26'),
  'https://pictures.example/night': limb('#6f8dff', '#11162b'),
  'https://pictures.example/station': DAYLIT_EARTH,
};

function Fill({ background }: { background: string }): ReactElement {
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}

export function NightSky(): ReactElement {
  return <Fill background="linear-gradient(#070d22, #16264f)" />;
}

export function Picture({ url, fit }: PictureProps): ReactElement {
  const drawing = SAMPLE_PICTURES[url];
  if (drawing) return <Fill background={drawing} />;
  return (
    <img
      src={url}
      alt=""
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}

export function StillStream({ onStatus }: StreamPlayerProps): ReactElement {
  useEffect(() => onStatus(navigator.onLine ? 'playing' : 'failed'), [onStatus]);
  return <Fill background={DAYLIT_EARTH} />;
}
