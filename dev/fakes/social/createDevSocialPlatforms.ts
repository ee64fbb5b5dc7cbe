import type { SocialPlatforms } from '../../../functions/src/adapters/social/socialPlatform';

/** `fakeServerUrl` is where the routes of createFakeSocialServer are mounted. */
export function createDevSocialPlatforms(_fakeServerUrl: string): SocialPlatforms {
  return {};
}
