import { createFakeBilling } from '../../dev/fake-billing';
import { FakeApi } from './fake-api';
import { FakeDatabaseFiles } from './fake-database-files';

export const RECORDING_FILE = {
  uri: 'file:///cache/recording.m4a',
  name: 'dictation.m4a',
  type: 'audio/mp4',
};

/** A phone and its server. The state survives a restart of the app. */
export class FakeDevice {
  api = new FakeApi();
  databaseFiles = new FakeDatabaseFiles();
  /** The session that the next sign-in issues. */
  issuedSession = { token: 'token-1', userId: 'user-1' };
  storedSession = this.issuedSession;
  clipboardText = '';
  isOnline = true;
  isMicrophoneAllowed = true;
  levelDb = -20;
  hasRecordingFile = false;
  hasCachedImage = false;
  purchaseOutcome = 'success';
  shareListener = null;
  connectionListener = null;

  recorder = {
    startRecording: jest.fn(async () => void (this.hasRecordingFile = true)),
    getLevelDb: () => this.levelDb,
    stopRecording: jest.fn(async () => RECORDING_FILE),
  };

  services = {
    api: this.api,
    databaseFiles: this.databaseFiles,
    authenticator: { requestSession: jest.fn(async () => this.issuedSession) },
    sessionStore: {
      loadSession: async () => this.storedSession,
      saveSession: async (session) => void (this.storedSession = session),
      clearSession: async () => void (this.storedSession = null),
    },
    clipboard: {
      readText: jest.fn(async () => this.clipboardText),
      writeText: jest.fn(async (text) => void (this.clipboardText = text)),
    },
    createBilling: () =>
      createFakeBilling({
        getOutcome: () => this.purchaseOutcome,
        reportPurchase: async (subscription) =>
          void (this.api.account.entitlement = { active: true, ...subscription }),
      }),
    imagePicker: {
      pickImage: jest.fn(async () => {
        this.hasCachedImage = true;
        return 'file:///cache/screenshot.png';
      }),
      deletePickedImages: () => void (this.hasCachedImage = false),
    },
    textRecognizer: { recognizeText: jest.fn(async () => 'Recognized text') },
    microphone: {
      requestPermission: jest.fn(async () => this.isMicrophoneAllowed),
      openPermissionSettings: jest.fn(),
      useRecorder: () => this.recorder,
      deleteRecordings: () => void (this.hasRecordingFile = false),
    },
    useShareListener: (listener) => void (this.shareListener = listener),
    watchConnection: (listener) => {
      this.connectionListener = listener;
      listener(this.isOnline);
      return () => undefined;
    },
  };

  constructor(state = {}) {
    Object.assign(this, state);
  }
}
