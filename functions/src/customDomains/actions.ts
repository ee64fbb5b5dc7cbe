import type { CustomDomainActions } from '@dangol/domain';
import { z } from 'zod';
import { emptyInputSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { getStoreAddresses } from './getStoreAddresses';
import { removeCustomDomain } from './removeCustomDomain';
import { setCustomDomain } from './setCustomDomain';
import { verifyCustomDomain } from './verifyCustomDomain';

export const customDomainActions: SellerActionTable<CustomDomainActions> = {
  getStoreAddresses: { requiredRole: 'owner', schema: emptyInputSchema, run: getStoreAddresses },
  setCustomDomain: {
    requiredRole: 'owner',
    schema: z.strictObject({ hostname: z.string().max(1000) }),
    run: setCustomDomain,
  },
  verifyCustomDomain: { requiredRole: 'owner', schema: emptyInputSchema, run: verifyCustomDomain },
  removeCustomDomain: { requiredRole: 'owner', schema: emptyInputSchema, run: removeCustomDomain },
};
