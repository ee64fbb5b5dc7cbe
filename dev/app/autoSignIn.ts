import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInWithCustomToken, type Auth } from 'firebase/auth';
import type { DevAppConfig } from '../backend/appConfig';

const LAUNCHED_RUN_KEY = 'dangol-dev:launched-run';

/**
 * Signs in with the backend's token at the first launch of each `npm run dev`, and returns the path to open then.
 * Later launches return null, so that a reload or a sign-out behaves as in production.
 */
export async function signInOnFirstLaunch(
  auth: Auth,
  { autoSignInToken, initialPath }: DevAppConfig,
): Promise<string | null> {
  if (!autoSignInToken || (await AsyncStorage.getItem(LAUNCHED_RUN_KEY)) === autoSignInToken) return null;
  await signInWithCustomToken(auth, autoSignInToken);
  await AsyncStorage.setItem(LAUNCHED_RUN_KEY, autoSignInToken);
  return initialPath?.replace(/^\//, '') ?? null;
}
