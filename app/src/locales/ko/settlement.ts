import type { settlement as english } from '../en/settlement';

export const settlement: typeof english = {
  errors: {},
};
