import type { ErrorMessages } from '../errorMessages';

export const marketing = {
  errors: {} satisfies ErrorMessages,
};
