export interface CustomDomainCollections {}

export interface CustomDomainActions {}

export type CustomDomainErrorCode = never;
