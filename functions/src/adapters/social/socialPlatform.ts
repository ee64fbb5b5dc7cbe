export type SocialPlatforms = Record<string, never>;
