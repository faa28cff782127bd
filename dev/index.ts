import '@expo/metro-runtime';

import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them. */
if (Platform.OS === 'web') require('./browser/entry');
else require('./phone/entry');
