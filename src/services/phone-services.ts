import { createApiClient } from '@/api/api-client';
import { AUTH_REDIRECT_URI } from '@/constants/links';

import { createAuthenticator } from './authenticator';
import { unavailableBilling } from './billing';
import { clipboard } from './clipboard';
import { watchConnection } from './connection';
import { databaseFiles } from './database-files';
import { imagePicker } from './image-picker';
import { microphone } from './microphone';
import { sessionStore } from './session-store';
import { useShareListener } from './share-listener';
import { textRecognizer } from './text-recognizer';
import type { Services } from './types';

export function createPhoneServices(apiBaseUrl: string): Services {
  const api = createApiClient(apiBaseUrl);
  return {
    api,
    authenticator: createAuthenticator(api, AUTH_REDIRECT_URI),
    clipboard,
    createBilling: () => unavailableBilling,
    databaseFiles,
    imagePicker,
    microphone,
    sessionStore,
    textRecognizer,
    useShareListener,
    watchConnection,
  };
}
