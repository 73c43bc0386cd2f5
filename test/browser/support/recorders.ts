import type { Page } from '@playwright/test';

import { API_PATH } from './export-preview';

// Each recorder starts at once, and returns a function that reads what it has recorded.

export async function recordTapCount(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
    return counter;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

/** In a browser, AsyncStorage writes to `localStorage`. */
export async function recordStorageWrites(page: Page) {
  const writes = await page.evaluateHandle(() => {
    const writes: { key: string; value: string }[] = [];
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      writes.push({ key, value });
      setItem.call(this, key, value);
    };
    return writes;
  });
  return () => writes.jsonValue();
}

/** Leaves out only the fonts and images of the preview itself. */
export function recordRequests(page: Page) {
  const { origin } = new URL(page.url());
  const requests: { endpoint: string; headers: object; body: string | null }[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(`${origin}/assets/`)) return;
    const endpoint = `${request.method()} ${request.url().replace(origin + API_PATH, '')}`;
    requests.push({ endpoint, headers: request.headers(), body: request.postData() });
  });
  return () => requests;
}
