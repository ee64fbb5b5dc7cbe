import type { z } from 'zod';
import {
  createRequestSender,
  type OAuthClient,
  type PlatformRequest,
  type SendPlatformRequest,
} from './platformHttp';
import { classifyYouTubeError } from './youtubeErrors';

export interface YouTubeSettings extends OAuthClient {
  authorizationUrl: string;
  oauthUrl: string;
  apiUrl: string;
  requestTimeoutMs: number;
  /** Applies when YouTube allows faster polling, which would only spend the daily quota sooner. */
  minPollIntervalMs: number;
}

type ApiRequest = Pick<PlatformRequest, 'method' | 'query' | 'body'> & { path: string };

export interface YouTubeClient {
  settings: YouTubeSettings;
  sendRequest: SendPlatformRequest;
  callApi<Body>(accessToken: string, request: ApiRequest, schema: z.ZodType<Body>): Promise<Body>;
}

export function createYouTubeClient(settings: YouTubeSettings): YouTubeClient {
  const sendRequest = createRequestSender(settings.requestTimeoutMs, classifyYouTubeError);
  return {
    settings,
    sendRequest,
    callApi: (accessToken, { path, ...request }, schema) =>
      sendRequest(
        { ...request, accessToken, operation: `${request.method} ${path}`, url: settings.apiUrl + path },
        schema,
      ),
  };
}
