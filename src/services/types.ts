import type { ApiClient } from '@/api/api-client';
import type { DatabaseFiles } from '@/persistence/database';

import type { Authenticator } from './authenticator';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { ConnectionWatcher } from './connection';
import type { ImagePicker } from './image-picker';
import type { Microphone } from './microphone';
import type { SessionStore } from './session-store';
import type { ShareListenerHook } from './share-listener';
import type { TextRecognizer } from './text-recognizer';

/** The dependencies that an entry point passes to `Root`. */
export interface Services {
  api: ApiClient;
  authenticator: Authenticator;
  clipboard: Clipboard;
  createBilling: (userId: string) => Billing;
  databaseFiles: DatabaseFiles;
  imagePicker: ImagePicker;
  microphone: Microphone;
  sessionStore: SessionStore;
  textRecognizer: TextRecognizer;
  useShareListener: ShareListenerHook;
  watchConnection: ConnectionWatcher;
}
