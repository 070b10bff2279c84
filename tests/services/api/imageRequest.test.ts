import { createImageRequestGetter } from '../../../src/services/api/imageRequest';

const getImageRequest = createImageRequestGetter({
  apiUrl: 'https://api.example',
  getSessionToken: (accountId) => `token-${accountId}`,
});

test('sends the account’s token for an image on our server', () => {
  expect(getImageRequest('/media/1', 'a')).toEqual({
    uri: 'https://api.example/media/1',
    headers: { Authorization: 'Bearer token-a' },
  });
});

test('sends no token to another host', () => {
  expect(getImageRequest('https://images.example/1.jpg', 'a')).toEqual({
    uri: 'https://images.example/1.jpg',
  });
});
