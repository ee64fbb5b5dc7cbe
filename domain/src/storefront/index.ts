export interface StorefrontCollections {}

export interface StorefrontActions {}

export type StorefrontErrorCode = never;
