import type { AlertActions } from '@dangol/domain';
import { emptyInputSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { markAlertsRead } from './markAlertsRead';

export const alertActions: SellerActionTable<AlertActions> = {
  markAlertsRead: { requiredRole: 'staff', schema: emptyInputSchema, run: markAlertsRead },
};
