import { MAX_REQUEST_BODY_BYTES } from '@dangol/domain';
import { bodyLimit } from 'hono/body-limit';
import { RequestError } from './requestError';

/** Hono middleware that refuses a body above MAX_REQUEST_BODY_BYTES. */
export const limitRequestBody = bodyLimit({
  maxSize: MAX_REQUEST_BODY_BYTES,
  onError: () => {
    throw new RequestError(
      'invalid_request',
      `Request body is too large: maxBytes=${MAX_REQUEST_BODY_BYTES}`,
    );
  },
});
