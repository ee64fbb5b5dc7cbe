import type { ErrorMessages } from '../errorMessages';

export const products = {
  errors: {} satisfies ErrorMessages,
};
