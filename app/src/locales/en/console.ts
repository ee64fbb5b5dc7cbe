import type { ErrorMessages } from '../errorMessages';

export const liveConsole = {
  errors: {} satisfies ErrorMessages,
};
