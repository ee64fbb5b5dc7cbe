import type { OAuthClients } from '../configuration';
import type { SocialPlatforms } from './socialPlatform';

export function createSocialPlatforms(_clients: OAuthClients): SocialPlatforms {
  return {};
}
