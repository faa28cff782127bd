import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { darkColors } from './colors';
import { useColors } from './use-colors';

/** The navigator's background is visible during screen transitions. */
export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === darkColors,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors],
  );
}
