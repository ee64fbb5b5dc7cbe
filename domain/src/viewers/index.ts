export interface ViewerCollections {}

export interface ViewerActions {}

export type ViewerErrorCode = never;
