import createAppConfig from '@classroom/mobile/app.config';

const HTTP_URL = 'http://192.168.1.20:3000';

function setEnvironment(environment) {
  const defaults = { EAS_BUILD_PROFILE: 'development', NODE_ENV: 'test', EXPO_PUBLIC_API_URL: '' };
  Object.assign(process.env, defaults, environment);
}

test.each([
  { EAS_BUILD_PROFILE: 'production' },
  { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: HTTP_URL },
  { EAS_BUILD_PROFILE: 'preview', EXPO_PUBLIC_API_URL: HTTP_URL },
  { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: HTTP_URL },
])('rejects a release build without HTTPS: %j', (environment) => {
  setEnvironment(environment);

  expect(createAppConfig).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});

test.each([
  { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'https://api.school.example' },
  { EAS_BUILD_PROFILE: 'development', EXPO_PUBLIC_API_URL: HTTP_URL },
])('accepts %j', (environment) => {
  setEnvironment(environment);

  expect(createAppConfig).not.toThrow();
});
