import { parseApiUrl } from '../apiUrl';

test('a trailing slash and surrounding space are removed', () => {
  expect(parseApiUrl(' https://api.example/ ', true)).toBe('https://api.example');
});

test('a debug build accepts HTTP', () => {
  expect(parseApiUrl('http://192.168.1.20:3000', false)).toBe('http://192.168.1.20:3000');
});

test.each([undefined, '', 'api.example', 'http://api.example'])(
  'a release build rejects %p and names the variable',
  (value) => {
    expect(() => parseApiUrl(value, true)).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
  },
);
