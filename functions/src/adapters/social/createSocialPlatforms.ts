import { SECOND_MS } from '@dangol/domain';
import type { OAuthClients } from '../configuration';
import { createFacebookAuthorization } from './facebookAccounts';
import { createFacebookBroadcasts } from './facebookBroadcasts';
import { createFacebookChat } from './facebookChat';
import { createFacebookClient, type FacebookSettings } from './facebookClient';
import { PLATFORM_REQUEST_TIMEOUT_MS } from './platformHttp';
import type { SocialPlatform, SocialPlatforms } from './socialPlatform';
import { createYouTubeAuthorization } from './youtubeAccounts';
import { createYouTubeBroadcasts } from './youtubeBroadcasts';
import { createYouTubeChat } from './youtubeChat';
import { createYouTubeClient, type YouTubeSettings } from './youtubeClient';

const GRAPH_API_VERSION = 'v26.0';

export const POLL_INTERVALS_MS = { video_a: 5 * SECOND_MS, video_b: 2 * SECOND_MS };

export function createYouTubePlatform(settings: YouTubeSettings): SocialPlatform {
  const client = createYouTubeClient(settings);
  return {
    ...createYouTubeAuthorization(client),
    ...createYouTubeBroadcasts(client),
    ...createYouTubeChat(client),
  };
}

export function createFacebookPlatform(settings: FacebookSettings): SocialPlatform {
  const client = createFacebookClient(settings);
  return {
    ...createFacebookAuthorization(client),
    ...createFacebookBroadcasts(client),
    ...createFacebookChat(client),
  };
}

export function createSocialPlatforms({ youtube, facebook }: OAuthClients): SocialPlatforms {
  return {
    video_a:
      youtube &&
      createYouTubePlatform({
        ...youtube,
        authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
        oauthUrl: 'https://oauth2.googleapis.com',
        apiUrl: 'https://youtube.googleapis.com/youtube/v3',
        requestTimeoutMs: PLATFORM_REQUEST_TIMEOUT_MS,
        minPollIntervalMs: POLL_INTERVALS_MS.video_a,
      }),
    video_b:
      facebook &&
      createFacebookPlatform({
        ...facebook,
        authorizationUrl: `https://www.facebook.com/${GRAPH_API_VERSION}/dialog/oauth`,
        graphUrl: `https://graph.facebook.com/${GRAPH_API_VERSION}`,
        requestTimeoutMs: PLATFORM_REQUEST_TIMEOUT_MS,
        pollIntervalMs: POLL_INTERVALS_MS.video_b,
      }),
  };
}
