import { parseApiUrl } from '../apiUrl';

test('an HTTPS URL is accepted', () => {
  expect(parseApiUrl('https://api.example.com')).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com', 'https://'])('%p is refused', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

test('a trailing slash is removed', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
