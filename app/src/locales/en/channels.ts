import type { ErrorMessages } from '../errorMessages';

export const channels = {
  errors: {} satisfies ErrorMessages,
};
