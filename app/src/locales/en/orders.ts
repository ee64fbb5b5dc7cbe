import type { ErrorMessages } from '../errorMessages';

export const orders = {
  errors: {} satisfies ErrorMessages,
};
