// Vitest global set-up: the web store serves its browser scripts from build output.
export { buildStorefrontAssets as setup } from './buildStorefrontAssets';
