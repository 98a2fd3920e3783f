const light = {
  page: '#F7F8F4',
  card: '#FFFFFF',
  field: '#EAECE5',
  track: '#DDE1D6',
  divider: '#EEF0EA',
  outline: '#C9CEC1',
  ink: '#0E1113',
  soft: '#526056',
  faint: '#5D655A',
  /** Text on a fill of `ink`. */
  onInk: '#F7F8F4',
  lime: '#A8E05F',
  onLime: '#0E1113',
  /** Lime cannot be read on a light surface, so accent text and chart marks are olive there. */
  accent: '#4F6E19',
  wash: '#EEF7DF',
  onWash: '#2F4210',
  amber: '#FBEFD0',
  onAmber: '#5A4100',
  danger: '#B23A26',
  dangerFill: '#B23A26',
  onDanger: '#FFFFFF',
  hero: '#0E1113',
  heroEdge: '#0E1113',
  bar: '#F7F8F4',
  barEdge: 'rgba(255, 255, 255, 0.75)',
  scrim: 'rgba(14, 17, 19, 0.48)',
  shadow: 'rgba(14, 17, 19, 0.16)',
};

/** Colours by role. */
export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0E1113',
  card: '#1C2124',
  field: '#2A3134',
  track: '#2A3134',
  divider: '#2A3134',
  outline: '#4A5256',
  ink: '#EDF1F2',
  soft: '#B7C0C2',
  faint: '#A7B1B5',
  onInk: '#0E1113',
  accent: '#A8E05F',
  wash: '#243016',
  onWash: '#C3F07A',
  amber: '#33290F',
  onAmber: '#E8C25A',
  danger: '#FF7A66',
  hero: '#1C2124',
  heroEdge: '#2C3134',
  bar: '#1C2124',
  barEdge: '#2C3134',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const PALETTES = { light, dark };
