import type { ErrorMessages } from '../errorMessages';

export const settings = {
  errors: {} satisfies ErrorMessages,
};
