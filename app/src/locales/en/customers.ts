import type { ErrorMessages } from '../errorMessages';

export const customers = {
  errors: {} satisfies ErrorMessages,
};
