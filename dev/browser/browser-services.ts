import { createApiClient } from '@/api/api-client';
import { createAuthenticator } from '@/services/authenticator';
import { type Billing, unavailableBilling } from '@/services/billing';
import { clipboard } from '@/services/clipboard';
import { watchConnection } from '@/services/connection';
import { databaseFiles } from '@/services/database-files';
import { imagePicker } from '@/services/image-picker';
import type { Services } from '@/services/types';

import { getDevServerUrl, putEntitlement } from '../dev-server';
import { createFakeBilling, PURCHASE_OUTCOMES } from '../fake-billing';
import { fakeMicrophone } from './fake-microphone';
import { fakeSessionStore } from './fake-session-store';
import { useFakeShareListener } from './fake-share-listener';
import { fakeTextRecognizer } from './fake-text-recognizer';
import { readSwitch } from './switches';

export function createBrowserServices(): Services {
  const serverUrl = getDevServerUrl(window.location.hostname);
  const api = createApiClient(serverUrl);

  return {
    api,
    authenticator: createAuthenticator(api, `${window.location.origin}/auth`),
    clipboard,
    createBilling: (userId) => createPreviewBilling(serverUrl, userId),
    databaseFiles,
    // A browser's file chooser leaves no cached copy to delete.
    imagePicker: { ...imagePicker, deletePickedImages: () => undefined },
    microphone: fakeMicrophone,
    sessionStore: fakeSessionStore,
    textRecognizer: fakeTextRecognizer,
    useShareListener: useFakeShareListener,
    watchConnection,
  };
}

function createPreviewBilling(serverUrl: string, userId: string): Billing {
  const outcome = readSwitch('billing', [...PURCHASE_OUTCOMES, 'unavailable']);
  if (outcome === 'unavailable') return unavailableBilling;

  return createFakeBilling({
    getOutcome: () => outcome,
    reportPurchase: (subscription) => putEntitlement(serverUrl, userId, subscription),
  });
}
