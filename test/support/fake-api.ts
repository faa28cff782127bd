import { ApiError } from '@/api/api-error';
import { NO_ENTITLEMENT } from '@/domain/account';

/** Returns queued responses, and counts credit as the server does. */
export class FakeApi {
  account = {
    userId: 'user-1',
    email: 'user@example.com',
    creditRemaining: 20,
    freeCreditGranted: true,
    entitlement: NO_ENTITLEMENT,
  };
  responseQueue = [];

  signOut = jest.fn(async () => undefined);
  getAccount = jest.fn(async () => ({ ...this.account }));
  deleteAccount = jest.fn(async () => undefined);
  transcribeAudio = jest.fn(async () => ({ text: 'ask Zofia' }));

  requestReply = jest.fn(async () => {
    const { account } = this;
    if (account.creditRemaining === 0 && !account.entitlement.active) throw new ApiError('credit_exhausted');

    const response = await this.responseQueue.shift()();
    if ('reply' in response && !account.entitlement.active) account.creditRemaining -= 1;
    return { ...response, creditRemaining: account.creditRemaining };
  });

  enqueueReply(reply, fields = {}) {
    this.responseQueue.push(async () => buildReplyResponse(reply, fields));
  }

  enqueueQuestion(question) {
    this.responseQueue.push(async () => ({ question }));
  }

  enqueueError(code) {
    this.responseQueue.push(() => Promise.reject(new ApiError(code)));
  }

  /** The response stays pending until one of the returned functions is called. */
  enqueuePendingResponse() {
    const controls = {};
    const promise = new Promise((resolve, reject) => {
      controls.resolveReply = (reply) => resolve(buildReplyResponse(reply));
      controls.rejectReply = (code) => reject(new ApiError(code));
    });
    this.responseQueue.push(() => promise);
    return controls;
  }

  getLastReplyRequest() {
    return this.requestReply.mock.lastCall[1];
  }
}

function buildReplyResponse(reply, fields = {}) {
  return {
    reply,
    language: 'en',
    languageName: 'English',
    tone: 'friendly',
    shorterRequested: false,
    ...fields,
  };
}
