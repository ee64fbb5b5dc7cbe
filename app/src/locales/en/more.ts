import type { ErrorMessages } from '../errorMessages';

export const more = {
  errors: {} satisfies ErrorMessages,
};
