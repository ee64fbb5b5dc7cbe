import { CHANNEL_RETURN_URL, PLAN_CHECKOUT_RETURN_URL, SIGN_IN_RETURN_URL } from '@dangol/domain';
import { getStateFromPath } from '@react-navigation/native';
import { createLinking } from './linking';

function getLinkedRouteNames(url: string): string[] | undefined {
  const { config } = createLinking('Tabs', () => null);
  return getStateFromPath(url.replace('dangol://', ''), config)?.routes.map(({ name }) => name);
}

it('opens a linked screen above the tabs', () => {
  expect(getLinkedRouteNames('dangol://console/broadcast-1')).toEqual(['Tabs', 'Console']);
});

// Android delivers the URL that ends an auth session to the navigator too.
it.each([SIGN_IN_RETURN_URL, CHANNEL_RETURN_URL, PLAN_CHECKOUT_RETURN_URL])(
  'does not navigate for the return URL %s',
  (returnUrl) => {
    expect(getLinkedRouteNames(`${returnUrl}?code=exchange-code`)).toBeUndefined();
  },
);
