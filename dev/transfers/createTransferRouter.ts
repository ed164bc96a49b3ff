import { Router } from 'express';
import { toRefusalError } from '../../domain/core/RefusalError';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getFunctionsEmulatorUrl } from '../environment/processEnvironment';
import { sendSimulatedDeposit } from './sendSimulatedDeposit';
import { custodianSettings } from './simulatedCustodian';

/** Serves the dev panel's "Bank and chains" section. */
export function createTransferRouter(dependencies: ServerDependencies): Router {
  const receiver = { dependencies, functionsUrl: getFunctionsEmulatorUrl() };
  return Router()
    .post('/deposits', async (request, response) => {
      try {
        response.json(await sendSimulatedDeposit(receiver, request.body));
      } catch (error) {
        response.json({ errorCode: toRefusalError(error).code });
      }
    })
    .get('/custodian', (_, response) => {
      response.json(custodianSettings);
    })
    .post('/custodian', (request, response) => {
      custodianSettings.isEnabled = request.body.isEnabled === true;
      response.json(custodianSettings);
    });
}
