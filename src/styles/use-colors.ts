import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

/** Returns the theme's colour values, for props that do not accept a class name. */
export function useColors(): Colors {
  return useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme() === 'dark' ? darkColors : lightColors,
  );
}

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}
