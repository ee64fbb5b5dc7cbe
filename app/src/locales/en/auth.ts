import type { ErrorMessages } from '../errorMessages';

export const auth = {
  errors: {} satisfies ErrorMessages,
};
