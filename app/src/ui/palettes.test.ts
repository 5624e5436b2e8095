import { DARK, NIGHT_VISION } from './palettes';

/** As WCAG 2 defines it. */
function contrast(light, dark) {
  const luminance = (hex) => {
    const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
      const value = parseInt(pair, 16) / 255;
      return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  };
  return (luminance(light) + 0.05) / (luminance(dark) + 0.05);
}

describe.each(Object.entries({ DARK, NIGHT_VISION }))('%s', (_, palette) => {
  test.each(['text', 'muted', 'station', 'danger', 'control'])(
    '%s has a contrast of 4.5 with every ground',
    (ink) => {
      for (const ground of ['background', 'card', 'raised']) {
        expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5);
      }
    },
  );
});
