import type { ErrorMessages } from '../errorMessages';

export const plans = {
  errors: {} satisfies ErrorMessages,
};
