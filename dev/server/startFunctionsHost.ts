import express, { type RequestHandler } from 'express';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { createFunctions } from '../../functions/src/createFunctions';
import { startHttpServer } from '../environment/network';

/** The request size limit of Cloud Functions. */
const MAX_BODY_SIZE = '32mb';

/**
 * Serves every HTTPS function at `/<name>` from this process. Like a deployed
 * instance, and unlike the Functions emulator, it runs calls concurrently.
 */
export function startFunctionsHost(dependencies: ServerDependencies, port = 0) {
  const app = express().use(
    express.json({
      limit: MAX_BODY_SIZE,
      verify: (request, _, rawBody) => Object.assign(request, { rawBody }),
    }),
  );
  const { httpsFunctions } = createFunctions(() => dependencies);
  for (const [name, handler] of Object.entries(httpsFunctions)) {
    app.all(`/${name}`, handler as unknown as RequestHandler);
  }
  return startHttpServer(app, port);
}
