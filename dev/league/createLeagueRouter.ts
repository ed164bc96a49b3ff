import { Router } from 'express';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { forceLeagueRefresh } from './forceLeagueRefresh';

export function createLeagueRouter(dependencies: ServerDependencies): Router {
  return Router().post('/refresh', async (_, response) => {
    await forceLeagueRefresh(dependencies);
    response.json({});
  });
}
