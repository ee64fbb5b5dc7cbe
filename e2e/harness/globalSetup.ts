import { buildStorefrontAssets } from '../../dev/build/buildStorefrontAssets';
import setUpEmulators from '../../dev/emulators/setUpEmulators';
import { serveWebBuild } from './serveWebBuild';

/** Workers inherit the addresses through the environment. Returns the teardown. */
export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  await buildStorefrontAssets();
  process.env.DANGOL_WEB_URL = await serveWebBuild();
  return setUpEmulators();
}
