import type { ErrorMessages } from '../errorMessages';

export const alerts = {
  errors: {} satisfies ErrorMessages,
};
