/**
 * Returns `apiUrl` as seen from the device that loaded the app from `bundleUrl`. On a phone,
 * `localhost` is the phone, so it is replaced with the host that served the bundle.
 */
export function resolveApiUrl(apiUrl: string, bundleUrl: string): string {
  const url = new URL(apiUrl, bundleUrl);
  if (url.hostname === 'localhost') url.hostname = new URL(bundleUrl).hostname;
  return url.href.replace(/\/$/, '');
}
