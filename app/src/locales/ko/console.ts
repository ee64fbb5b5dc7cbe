import type { liveConsole as english } from '../en/console';

export const liveConsole: typeof english = {
  errors: {},
};
