import type { ErrorMessages } from '../errorMessages';

export const staff = {
  errors: {} satisfies ErrorMessages,
};
