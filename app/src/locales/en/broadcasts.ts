import type { ErrorMessages } from '../errorMessages';

export const broadcasts = {
  errors: {} satisfies ErrorMessages,
};
