import type { ErrorMessages } from '../errorMessages';

export const customDomain = {
  errors: {} satisfies ErrorMessages,
};
