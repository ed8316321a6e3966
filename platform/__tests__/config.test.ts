import { createAppConfig, requireHttpsUrl } from '../config';

test.each([
  undefined,
  '',
  'http://api.saywell.test',
  'api.saywell.test',
  'https://',
  'http://https://api.saywell.test',
])('a production build refuses the API address %j', (apiUrl) => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});

test('an HTTPS address loses its surrounding spaces and trailing slash', () => {
  const { apiUrl } = createAppConfig(requireHttpsUrl(' https://api.saywell.test/v1/ '));

  expect(apiUrl).toBe('https://api.saywell.test/v1');
});
