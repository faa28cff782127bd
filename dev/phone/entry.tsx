import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { Root } from '@/Root';
import { createPhoneServices } from '@/services/phone-services';
import type { Services } from '@/services/types';

import { getDevServerUrl, putEntitlement } from '../dev-server';
import { createFakeBilling, PURCHASE_OUTCOMES, type PurchaseOutcome } from '../fake-billing';

const serverUrl = getDevServerUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
let purchaseOutcome: PurchaseOutcome = 'success';

const services: Services = {
  ...createPhoneServices(serverUrl),
  createBilling: (userId) =>
    createFakeBilling({
      getOutcome: () => purchaseOutcome,
      reportPurchase: (subscription) => putEntitlement(serverUrl, userId, subscription),
    }),
};

void registerDevMenuItems(
  PURCHASE_OUTCOMES.map((outcome) => ({
    name: `Purchase outcome: ${outcome}`,
    shouldCollapse: true,
    callback: () => {
      purchaseOutcome = outcome;
    },
  })),
);

registerRootComponent(() => <Root services={services} />);
