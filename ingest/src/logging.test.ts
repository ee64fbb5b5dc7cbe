import { describe, expect, it } from 'vitest';

import { redactUrls } from './logging';

const DESTINATION_URL = 'rtmps://live.example:443/rtmp/FB-1234-key?s_bl=1&a=signature99';

describe('redactUrls', () => {
  it('removes a whole URL and keeps the cause', () => {
    expect(redactUrls(`${DESTINATION_URL}: Connection refused`, [DESTINATION_URL])).toBe(
      '[redacted] Connection refused',
    );
  });

  it('removes a stream name that the server echoes without the URL', () => {
    const text = 'Server error: FB-1234-key is busy (a=signature99)';

    expect(redactUrls(text, [DESTINATION_URL])).toBe('Server error: [redacted] is busy (a=[redacted])');
  });
});
