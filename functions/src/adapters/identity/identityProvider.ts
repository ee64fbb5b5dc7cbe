export type IdentityProviders = Record<string, never>;
