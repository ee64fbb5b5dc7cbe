import type { DnsResolver } from './dns/dnsResolver';
import type { GatewayServices } from './gateway/gatewayServices';
import type { IdentityProviders } from './identity/identityProvider';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';
import type { SocialPlatforms } from './social/socialPlatform';

export interface Clock {
  getNowMs(): number;
}

export interface ServerSettings {
  /** Oldest first. A key's version is its index plus one, and the last key encrypts. */
  encryptionKeys: Buffer[];
  hashKey: string;
  ingestSecret: string;
  gatewaySecret: string;
  /** What replaces `dangol://` when the server sends a browser back to the app. */
  appBaseUrl: string;
  /** The RTMP server address that sellers enter in their encoder. */
  ingestUrl: string;
  /** The public address of `handleWebhook`. */
  webhookUrl: string;
  /** The public address of `serveStorefront`. */
  storefrontUrl: string;
  /** Set when `<slug>.<storefrontBaseDomain>` reaches `serveStorefront`. */
  storefrontBaseDomain: string | null;
  /** The public IP addresses of the load balancer in front of `serveStorefront`, if there is one. */
  loadBalancerAddresses: string[];
}

/** Every outside service, behind an interface. The entry point supplies the implementations. */
export interface ServerAdapters extends GatewayServices {
  settings: ServerSettings;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  socialPlatforms: SocialPlatforms;
  identityProviders: IdentityProviders;
  dnsResolver: DnsResolver;
}
