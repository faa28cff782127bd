import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

// Native settings are absent because a development build is compiled from the root project.
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/splash-icon.png' },
};

export default config;
