import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

/** Returns the theme's colour values, for props that do not accept a class name. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
