import { parseLegalUrls } from './legalUrls';

it('names the variable of a missing URL', () => {
  expect(() => parseLegalUrls({ terms: 'https://example.com/terms' })).toThrow('PRIVACY_URL');
});
