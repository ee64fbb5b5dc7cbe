import type { CustomDomainActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const customDomainActions: SellerActionTable<CustomDomainActions> = {};
