import { getApiUrl } from '../../src/config/api';

describe('getApiUrl', () => {
  it('removes a trailing slash', () => {
    expect(getApiUrl('https://api.example.com/v1/', false)).toBe('https://api.example.com/v1');
  });

  it.each([undefined, ''])('defaults to localhost in development when the URL is %p', (url) => {
    expect(getApiUrl(url, true)).toBe('http://localhost:5050');
  });

  it('accepts plain HTTP in development', () => {
    expect(getApiUrl('http://192.168.1.20:5050', true)).toBe('http://192.168.1.20:5050');
  });

  it.each([undefined, '', 'http://api.example.com'])('rejects %p in a release build', (url) => {
    expect(() => getApiUrl(url, false)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });
});
