import { SECOND_MS } from '@dangol/domain';
import {
  createFacebookPlatform,
  createYouTubePlatform,
} from '../../../functions/src/adapters/social/createSocialPlatforms';
import { PLATFORM_REQUEST_TIMEOUT_MS } from '../../../functions/src/adapters/social/platformHttp';
import type { SocialPlatforms } from '../../../functions/src/adapters/social/socialPlatform';
import { DEV_SOCIAL_CLIENT } from './devSocialClient';

/** Faster than production, because the fakes have no quota to save. */
const DEV_POLL_INTERVAL_MS = SECOND_MS;

/** `fakeServerUrl` is where the routes of createFakeSocialServer are mounted. */
export function createDevSocialPlatforms(
  fakeServerUrl: string,
  { requestTimeoutMs = PLATFORM_REQUEST_TIMEOUT_MS, pollIntervalMs = DEV_POLL_INTERVAL_MS } = {},
): Required<SocialPlatforms> {
  return {
    video_a: createYouTubePlatform({
      ...DEV_SOCIAL_CLIENT,
      authorizationUrl: `${fakeServerUrl}/youtube/authorize`,
      oauthUrl: `${fakeServerUrl}/youtube/oauth`,
      apiUrl: `${fakeServerUrl}/youtube/v3`,
      requestTimeoutMs,
      minPollIntervalMs: pollIntervalMs,
    }),
    video_b: createFacebookPlatform({
      ...DEV_SOCIAL_CLIENT,
      authorizationUrl: `${fakeServerUrl}/facebook/authorize`,
      graphUrl: `${fakeServerUrl}/facebook/graph`,
      requestTimeoutMs,
      pollIntervalMs,
    }),
  };
}
