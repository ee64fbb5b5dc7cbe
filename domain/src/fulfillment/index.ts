export interface FulfillmentCollections {}

export interface FulfillmentActions {}

export type FulfillmentErrorCode = never;
