import { resolveApiUrl } from './resolve-api-url';

const BUNDLE_URL = 'http://192.168.1.20:8081/classes';

test('replaces localhost with the host that served the bundle', () => {
  expect(resolveApiUrl('http://localhost:3000', BUNDLE_URL)).toBe('http://192.168.1.20:3000');
});

test('keeps the address of a remote server', () => {
  expect(resolveApiUrl('https://api.school.example', BUNDLE_URL)).toBe(
    'https://api.school.example',
  );
});

test('resolves a path against the origin of the bundle', () => {
  expect(resolveApiUrl('/api', BUNDLE_URL)).toBe('http://192.168.1.20:8081/api');
});
