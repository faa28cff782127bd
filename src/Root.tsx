import './styles/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from './contexts/services-context';
import type { Services } from './services/types';

const routes = require.context('./app');

// The splash stays until the first Screen component mounts.
void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
