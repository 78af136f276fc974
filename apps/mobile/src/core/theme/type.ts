import { Platform, type TextStyle } from 'react-native';
import inter from '../../../assets/fonts/Inter_400Regular.ttf';
import sans from '../../../assets/fonts/NotoSansJP_400Regular.ttf';
import sansMedium from '../../../assets/fonts/NotoSansJP_500Medium.ttf';
import serif from '../../../assets/fonts/NotoSerifJP_500Medium.ttf';

export const FONTS = { NotoSerif: serif, NotoSans: sans, NotoSansMedium: sansMedium, Inter: inter };

// A phone falls back to its own fonts for other scripts. A browser has to be told which.
function style(font: keyof typeof FONTS, fontSize: number, lineHeight: number): TextStyle {
  const fallback = font === 'NotoSerif' ? 'Georgia, serif' : 'system-ui, sans-serif';
  return {
    fontFamily: Platform.OS === 'web' ? `${font}, ${fallback}` : font,
    fontSize,
    lineHeight,
  };
}

export const TYPE = {
  title: style('NotoSerif', 22, 32),
  name: style('NotoSerif', 18, 28),
  body: style('NotoSans', 16, 26),
  strong: style('NotoSansMedium', 16, 24),
  meta: style('NotoSans', 14, 20),
  label: style('NotoSansMedium', 14, 20),
  chip: style('NotoSansMedium', 13, 18),
  figure: style('Inter', 13, 20),
};
