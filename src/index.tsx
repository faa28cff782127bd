import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { Root } from './Root';
import { createPhoneServices } from './services/phone-services';

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== 'string') throw new Error('API_BASE_URL was not set when the app was built');

const services = createPhoneServices(apiBaseUrl);

registerRootComponent(() => <Root services={services} />);
