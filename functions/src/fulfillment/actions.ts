import {
  CARRIERS,
  cleanText,
  hasFieldProblems,
  LANGUAGES,
  validateShippingAddress,
  validateTracking,
  type FulfillmentActions,
} from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { exportCourierSheet } from './exportCourierSheet';
import { getOrderContact } from './getOrderContact';
import { setOrderTracking, updateOrderAddress } from './updateOrderShipping';

const orderIdSchema = z.strictObject({ orderId: documentIdSchema });

const textSchema = z
  .string()
  .overwrite(cleanText)
  .regex(/^\P{Cc}*$/u, 'Expected no control characters');

const addressSchema = z
  .strictObject({
    recipientName: textSchema,
    postalCode: textSchema,
    addressLine: textSchema,
    detailLine: textSchema,
  })
  .refine((address) => !hasFieldProblems(validateShippingAddress(address)), 'Invalid shipping address');

const trackingSchema = z
  .strictObject({ carrier: z.enum(CARRIERS), trackingNumber: textSchema })
  .refine((tracking) => !hasFieldProblems(validateTracking(tracking)), 'Invalid tracking number');

export const fulfillmentActions: SellerActionTable<FulfillmentActions> = {
  getOrderContact: { requiredRole: 'staff', schema: orderIdSchema, run: getOrderContact },
  updateOrderAddress: {
    requiredRole: 'staff',
    schema: orderIdSchema.extend({ address: addressSchema }),
    run: updateOrderAddress,
  },
  setOrderTracking: {
    requiredRole: 'staff',
    schema: orderIdSchema.extend({ tracking: trackingSchema }),
    run: setOrderTracking,
  },
  exportCourierSheet: {
    requiredRole: 'staff',
    schema: z.strictObject({ broadcastId: documentIdSchema.nullable(), language: z.enum(LANGUAGES) }),
    run: exportCourierSheet,
  },
};
