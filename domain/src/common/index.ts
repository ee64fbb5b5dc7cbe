export * from './document';
export * from './sellerRequest';
export * from './serverDocuments';
export * from './text';
export * from './time';
export * from './verification';
export * from './won';
