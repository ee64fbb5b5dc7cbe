export * from './buyerApi';
export * from './buyerInput';
export * from './liveSnapshot';

export type StorefrontCollections = Record<never, never>;

export type StorefrontActions = Record<never, never>;

export type StorefrontErrorCode = 'invite_code_unknown' | 'pay_method_unavailable';
