import type { storeSetup as english } from '../en/storeSetup';

export const storeSetup: typeof english = {
  errors: {},
};
