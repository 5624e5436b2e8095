/**
 * The 21 brightest stars, and the Pole Star. Positions are for J2000, from the Extended Hipparcos
 * Compilation (Anderson and Francis, 2012) by way of d3-celestial.
 */
export const BRIGHT_STARS = [
  { id: 'sirius', rightAscensionDeg: 101.287, declinationDeg: -16.716, magnitude: -1.44 },
  { id: 'canopus', rightAscensionDeg: 95.988, declinationDeg: -52.696, magnitude: -0.62 },
  { id: 'arcturus', rightAscensionDeg: 213.915, declinationDeg: 19.182, magnitude: -0.05 },
  { id: 'rigilKentaurus', rightAscensionDeg: 219.902, declinationDeg: -60.834, magnitude: -0.01 },
  { id: 'vega', rightAscensionDeg: 279.235, declinationDeg: 38.784, magnitude: 0.03 },
  { id: 'capella', rightAscensionDeg: 79.172, declinationDeg: 45.998, magnitude: 0.08 },
  { id: 'rigel', rightAscensionDeg: 78.635, declinationDeg: -8.202, magnitude: 0.18 },
  { id: 'procyon', rightAscensionDeg: 114.826, declinationDeg: 5.225, magnitude: 0.4 },
  { id: 'achernar', rightAscensionDeg: 24.428, declinationDeg: -57.237, magnitude: 0.45 },
  { id: 'betelgeuse', rightAscensionDeg: 88.793, declinationDeg: 7.407, magnitude: 0.45 },
  { id: 'hadar', rightAscensionDeg: 210.956, declinationDeg: -60.373, magnitude: 0.61 },
  { id: 'altair', rightAscensionDeg: 297.696, declinationDeg: 8.868, magnitude: 0.76 },
  { id: 'acrux', rightAscensionDeg: 186.65, declinationDeg: -63.099, magnitude: 0.77 },
  { id: 'aldebaran', rightAscensionDeg: 68.98, declinationDeg: 16.509, magnitude: 0.87 },
  { id: 'spica', rightAscensionDeg: 201.298, declinationDeg: -11.161, magnitude: 0.98 },
  { id: 'antares', rightAscensionDeg: 247.352, declinationDeg: -26.432, magnitude: 1.06 },
  { id: 'pollux', rightAscensionDeg: 116.329, declinationDeg: 28.026, magnitude: 1.16 },
  { id: 'fomalhaut', rightAscensionDeg: 344.413, declinationDeg: -29.622, magnitude: 1.17 },
  { id: 'mimosa', rightAscensionDeg: 191.93, declinationDeg: -59.689, magnitude: 1.25 },
  { id: 'deneb', rightAscensionDeg: 310.358, declinationDeg: 45.28, magnitude: 1.25 },
  { id: 'regulus', rightAscensionDeg: 152.093, declinationDeg: 11.967, magnitude: 1.36 },
  { id: 'polaris', rightAscensionDeg: 37.954, declinationDeg: 89.264, magnitude: 1.97 },
] as const;
