import type { Page } from '@playwright/test';

import { SERVER_URL } from './steps';

export async function stallNextRequest(page: Page, path) {
  await page.route(SERVER_URL + path, () => undefined, { times: 1 });
}

export async function failNextRequest(page: Page, path, status, code) {
  await page.route(SERVER_URL + path, (route) => route.fulfill({ status, json: { error: { code } } }), {
    times: 1,
  });
}
