import type { leagueContract } from '../../../domain/league/contract';
import type { ServerArea } from '../core/serverArea';

export const leagueArea: ServerArea<typeof leagueContract> = {
  createHandlers: () => ({}),
};
