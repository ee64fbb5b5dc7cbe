import type { ErrorMessages } from '../errorMessages';

export const home = {
  errors: {} satisfies ErrorMessages,
};
