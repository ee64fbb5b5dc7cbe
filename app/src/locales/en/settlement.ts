import type { ErrorMessages } from '../errorMessages';

export const settlement = {
  errors: {} satisfies ErrorMessages,
};
