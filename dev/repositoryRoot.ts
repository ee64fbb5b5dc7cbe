import { resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '..');
export const LOG_DIRECTORY = resolve(REPOSITORY_ROOT, '.cache/logs');
