import type { customDomain as english } from '../en/customDomain';

export const customDomain: typeof english = {
  errors: {},
};
