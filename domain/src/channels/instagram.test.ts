import { describe, expect, it } from 'vitest';
import { joinStreamUrl, parseInstagramUsername, validateInstagramDestination } from './instagram';

const streamUrl = 'rtmps://edgetee-upload-icn2-1.xx.fbcdn.net:443/rtmp/';
const streamKey = '17900000000000000?s_bl=1&s_fbp=icn2-1&s_sw=0&a=Ab_c-1';

describe('validateInstagramDestination', () => {
  it.each([streamUrl, 'rtmp://live-upload.instagram.com:80/rtmp', ` ${streamUrl}\n`])('accepts %j', (url) => {
    expect(validateInstagramDestination({ streamUrl: url, streamKey })).toEqual({});
  });

  it.each([
    ['', 'required'],
    ['https://www.instagram.com/live', 'not_rtmp'],
    ['rtmps://upload.fbcdn.net@video.example/rtmp', 'not_rtmp'],
    ['rtmps://upload.fbcdn.net:9997/rtmp', 'not_rtmp'],
    [streamUrl + streamKey, 'not_rtmp'],
    ['rtmps://video.example/rtmp', 'not_instagram'],
    ['rtmps://notinstagram.com/rtmp', 'not_instagram'],
    ['rtmps://upload.instagram.com.video.example/rtmp', 'not_instagram'],
  ])('refuses the URL %j as %s', (url, expectedError) => {
    expect(validateInstagramDestination({ streamUrl: url, streamKey })).toEqual({ streamUrl: expectedError });
  });

  it.each(['two words', 'line\nbreak', '../other', 'k'.repeat(1001)])('refuses invalid key %#', (key) => {
    expect(validateInstagramDestination({ streamUrl, streamKey: key })).toEqual({ streamKey: 'invalid' });
  });
});

it.each([streamUrl, streamUrl.slice(0, -1)])('joins %s and the key with one slash', (url) => {
  expect(joinStreamUrl({ streamUrl: url, streamKey: ` ${streamKey} ` })).toBe(streamUrl + streamKey);
});

it.each([
  ['mini.shop', 'mini.shop'],
  [' @Mini_Shop ', 'mini_shop'],
  ['https://www.instagram.com/mini.shop/?igsh=abc', 'mini.shop'],
  ['미니샵', null],
  ['', null],
])('parses the user name %j as %j', (text, expectedUsername) => {
  expect(parseInstagramUsername(text)).toBe(expectedUsername);
});
