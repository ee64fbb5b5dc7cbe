export interface AuthCollections {}

export interface AuthActions {}

export type AuthErrorCode = never;
