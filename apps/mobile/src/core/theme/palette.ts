const light = {
  page: '#F7F3E8',
  card: '#FFFFFF',
  inset: '#EFE9D8',
  text: '#1A1A1A',
  secondary: '#5A5248',
  placeholder: '#756E62',
  green: '#1F3A2E',
  onGreen: '#FFFFFF',
  tint: '#E8F0EA',
  found: '#EBD9A8',
  bark: '#5A4637',
  danger: '#8B2E2E',
  border: '#D9D1BF',
  strongBorder: '#8A8274',
  scrim: 'rgba(22, 20, 15, 0.45)',
  photoShade: 'rgba(22, 20, 15, 0.66)',
  onPhoto: '#FFFFFF',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#16140F',
  card: '#211E18',
  inset: '#252319',
  text: '#ECE6D6',
  secondary: '#B3AA97',
  placeholder: '#948B79',
  green: '#7FA98A',
  onGreen: '#16140F',
  tint: '#2C3329',
  found: '#54461F',
  bark: '#A1886F',
  danger: '#CE7A72',
  border: '#2C2820',
  strongBorder: '#4A4534',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };
