import type { AppErrorCode } from '../lib/appError';

/** A feature catalog's `errors`. Each code belongs to one catalog. */
export type ErrorMessages = Partial<Record<AppErrorCode, string>>;
