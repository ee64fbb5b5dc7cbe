/** The OAuth client of both fake platforms. Public values for local use only. */
export const DEV_SOCIAL_CLIENT = { clientId: 'dangol-dev-social', clientSecret: 'dangol-dev-social-secret' };

export function isDevSocialClient(fields: Record<string, string | undefined>): boolean {
  return (
    fields.client_id === DEV_SOCIAL_CLIENT.clientId && fields.client_secret === DEV_SOCIAL_CLIENT.clientSecret
  );
}
