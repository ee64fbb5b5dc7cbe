import { z } from 'zod';
import { classifyFacebookError } from './facebookErrors';
import { createRequestSender, type OAuthClient, type PlatformRequest } from './platformHttp';

export interface FacebookSettings extends OAuthClient {
  authorizationUrl: string;
  graphUrl: string;
  requestTimeoutMs: number;
  /** Facebook states no interval of its own. */
  pollIntervalMs: number;
}

export interface FacebookClient {
  settings: FacebookSettings;
  callGraph<Body>(
    request: Omit<PlatformRequest, 'url'> & { path: string },
    schema: z.ZodType<Body>,
  ): Promise<Body>;
}

/** Parses `paging` into the `after` cursor of the next page, or null on the last page. */
export const nextPageCursorSchema = z
  .object({ cursors: z.object({ after: z.string() }).optional(), next: z.string().optional() })
  .default({})
  .transform((paging) => (paging.next ? (paging.cursors?.after ?? null) : null));

export function createFacebookClient(settings: FacebookSettings): FacebookClient {
  const sendRequest = createRequestSender(settings.requestTimeoutMs, classifyFacebookError);
  return {
    settings,
    callGraph: ({ path, ...request }, schema) =>
      sendRequest({ ...request, url: settings.graphUrl + path }, schema),
  };
}
