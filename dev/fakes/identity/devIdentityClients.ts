import { createECDH, createHash, createPrivateKey, type KeyObject } from 'node:crypto';

/** Derived from a public phrase, so that the functions and the fake agree on it without a key file. */
function deriveApplePrivateKey(): KeyObject {
  const privateKeyBytes = createHash('sha256').update('dangol-dev-apple-key').digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKeyBytes);
  const uncompressedPoint = curve.getPublicKey();
  const key = {
    kty: 'EC',
    crv: 'P-256',
    d: privateKeyBytes.toString('base64url'),
    x: uncompressedPoint.subarray(1, 33).toString('base64url'),
    y: uncompressedPoint.subarray(33).toString('base64url'),
  };
  return createPrivateKey({ format: 'jwk', key });
}

/** Public values for local use only. */
export const DEV_IDENTITY_CLIENTS = {
  google: { clientId: 'dangol-dev-google', clientSecret: 'dangol-dev-google-secret' },
  apple: {
    clientId: 'dangol-dev-apple',
    teamId: 'DEVTEAM',
    keyId: 'DEVKEY',
    privateKey: deriveApplePrivateKey().export({ format: 'pem', type: 'pkcs8' }).toString(),
  },
};

export const ID_TOKEN_ISSUERS = { google: 'https://accounts.google.com', apple: 'https://appleid.apple.com' };
