export interface Palette {
  background: string;
  card: string;
  raised: string;
  line: string;
  text: string;
  muted: string;
  /** Kept for the station and its path. */
  station: string;
  /** Buttons and selections. Text on it is `background`. */
  control: string;
  switchOn: string;
  danger: string;
  sky: string;
  sea: string;
  land: string;
  /** Behind text that stands on the camera's image or a map. */
  glass: string;
  /** Over what a dialog covers. */
  scrim: string;
  /** Over what the palette cannot colour: photographs, tiles and the camera's image. */
  veil: string;
}

export const DARK: Palette = {
  background: '#060A17',
  card: '#111931',
  raised: '#1C2745',
  line: '#27345A',
  text: '#F3F6FF',
  muted: '#9DABCC',
  station: '#FFB547',
  control: '#E4EBFF',
  switchOn: '#4F7DF3',
  danger: '#FF8E86',
  sky: '#22366E',
  sea: '#13244A',
  land: '#3B5488',
  glass: '#060A17D9',
  scrim: '#02040BC7',
  veil: 'transparent',
};

/** Red light leaves the eye adapted to the dark. */
export const NIGHT_VISION: Palette = {
  background: '#000000',
  card: '#130101',
  raised: '#260303',
  line: '#470808',
  text: '#FF5242',
  muted: '#F5362A',
  station: '#FF6E55',
  control: '#EE3024',
  switchOn: '#8F150F',
  danger: '#FF5242',
  sky: '#330404',
  sea: '#1C0202',
  land: '#5C0B08',
  glass: '#000000D9',
  scrim: '#000000CC',
  veil: '#400000C7',
};
