import { type AxiosRequestConfig, type AxiosResponse, create, HttpStatusCode } from 'axios';

import { SECOND_MS } from '@/constants/time';

import { ApiError, convertAxiosError } from './api-error';
import type {
  Account,
  AuthPage,
  AuthPageQuery,
  ReplyRequest,
  ReplyResponse,
  TokenRequest,
  TokenResponse,
  TranscriptionRequest,
  TranscriptionResponse,
} from './types';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** A failed request rejects with an `ApiError`. */
export interface ApiClient {
  getAuthPageUrl(page: AuthPage, query: AuthPageQuery): string;
  exchangeCode(request: TokenRequest): Promise<TokenResponse>;
  signOut(token: string): Promise<void>;
  getAccount(token: string): Promise<Account>;
  deleteAccount(token: string): Promise<void>;
  requestReply(token: string, request: ReplyRequest, signal: AbortSignal): Promise<ReplyResponse>;
  transcribeAudio(
    token: string,
    request: TranscriptionRequest,
    signal: AbortSignal,
  ): Promise<TranscriptionResponse>;
}

export function createApiClient(baseUrl: string, timeoutMs: number = REQUEST_TIMEOUT_MS): ApiClient {
  const http = create({ baseURL: baseUrl, timeout: timeoutMs, transitional: { clarifyTimeoutError: true } });

  async function sendRequest<Body>(config: AxiosRequestConfig, token?: string): Promise<Body> {
    const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    const deadline = performance.now() + timeoutMs;
    const response = await http.request<Body>({ ...config, headers }).catch((error: unknown) => {
      throw convertAxiosError(error, deadline);
    });
    if (!isApiResponse(response)) throw new ApiError('unreachable');
    return response.data;
  }

  return {
    getAuthPageUrl: (page, params) => http.getUri({ url: `/auth/${page}`, params }),
    exchangeCode: (data) => sendRequest({ method: 'POST', url: '/auth/token', data }),
    signOut: (token) => sendRequest({ method: 'POST', url: '/auth/sign-out' }, token),
    getAccount: (token) => sendRequest({ method: 'GET', url: '/me' }, token),
    deleteAccount: (token) => sendRequest({ method: 'DELETE', url: '/me' }, token),
    requestReply: (token, data, signal) =>
      sendRequest({ method: 'POST', url: '/reply', data, signal }, token),
    transcribeAudio: (token, request, signal) =>
      sendRequest({ method: 'POST', url: '/transcribe', data: buildFormData(request), signal }, token),
  };
}

// A captive portal answers any request with status 200 and an HTML page.
function isApiResponse({ status, data }: AxiosResponse): boolean {
  return status === HttpStatusCode.NoContent || typeof data === 'object';
}

function buildFormData({ audio, vocabulary }: TranscriptionRequest): FormData {
  const formData = new FormData();
  for (const term of vocabulary) formData.append('vocabulary', term);
  // The DOM typings of FormData lack React Native's file variant.
  formData.append('audio', audio as Blob);
  return formData;
}
