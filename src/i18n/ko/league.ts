import type { league as english } from '../en/league';

export const league: typeof english = {
  errors: {},
};
