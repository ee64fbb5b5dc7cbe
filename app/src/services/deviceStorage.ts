import { LANGUAGES, type Language } from '@dangol/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

const LANGUAGE_KEY = 'dangol:language';
const SESSION_KEY_PREFIX = 'dangol:session:';

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs writes in order, so that none lands after a later clear. Storage is a cache: a full disk fails nothing. */
function enqueueWrite(write: () => Promise<unknown>): Promise<void> {
  const result = lastWrite.then(write).then(
    () => undefined,
    () => undefined,
  );
  lastWrite = result;
  return result;
}

/** Resolves with null when the value is missing or unreadable. */
export async function readSessionValue<Value>(key: string): Promise<Value | null> {
  try {
    await lastWrite;
    return JSON.parse((await AsyncStorage.getItem(SESSION_KEY_PREFIX + key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

/** Stores JSON that survives a restart and is deleted when the seller signs out or leaves the store. */
export function writeSessionValue(key: string, value: unknown): Promise<void> {
  return enqueueWrite(() => AsyncStorage.setItem(SESSION_KEY_PREFIX + key, JSON.stringify(value)));
}

export function removeSessionValues(keys: readonly string[]): Promise<void> {
  return enqueueWrite(() => AsyncStorage.multiRemove(keys.map((key) => SESSION_KEY_PREFIX + key)));
}

export function clearSessionValues(): Promise<void> {
  return enqueueWrite(async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(SESSION_KEY_PREFIX)));
  });
}

export async function readLanguageOverride(): Promise<Language | null> {
  const storedValue = await AsyncStorage.getItem(LANGUAGE_KEY).catch(() => null);
  return LANGUAGES.find((language) => language === storedValue) ?? null;
}

export function writeLanguageOverride(language: Language | null): Promise<void> {
  return enqueueWrite(() =>
    language ? AsyncStorage.setItem(LANGUAGE_KEY, language) : AsyncStorage.removeItem(LANGUAGE_KEY),
  );
}
