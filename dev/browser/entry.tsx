import './preview.css';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { Root } from '@/Root';

import { createBrowserServices } from './browser-services';

// The sign-in popup loads this entry too. It passes the redirect URL to its opener and must not mount the app.
if (maybeCompleteAuthSession().type !== 'success') {
  const services = createBrowserServices();
  registerRootComponent(() => <Root services={services} />);
}
