import type { ErrorMessages } from '../errorMessages';

export const storeSetup = {
  errors: {} satisfies ErrorMessages,
};
