import axios from 'axios';

import type { Subscription } from '@/domain/account';

import { DEV_ENTITLEMENT_SERVICE_TOKEN } from '../server/dev/dev-credentials';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the same host as Metro. */
export function getDevServerUrl(metroHostname: string): string {
  return `http://${metroHostname}:${DEV_SERVER_PORT}`;
}

export async function putEntitlement(
  serverUrl: string,
  userId: string,
  subscription: Subscription,
): Promise<void> {
  await axios.put(`${serverUrl}/accounts/${userId}/entitlement`, subscription, {
    headers: { Authorization: `Bearer ${DEV_ENTITLEMENT_SERVICE_TOKEN}` },
  });
}
