import { onDocumentCreated } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  callableDefinitions,
  type CallableName,
  type ErrorCode,
} from '../../domain/contract';
import { RefusalError } from '../../domain/core/RefusalError';
import { FUNCTIONS_REGION } from '../../domain/core/region';
import {
  callableOptions,
  createHandlers,
  creationTriggers,
  httpEndpoints,
  schedules,
} from './areas';
import { authorizeCaller } from './core/authorizeCaller';
import type { ServerDependencies } from './core/dependencies';
import { parseRequest } from './core/parseRequest';

const SCHEDULE_TIMEOUT_SECONDS = 540;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  sign_in_required: 'unauthenticated',
  session_required: 'unauthenticated',
  staff_role_required: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  server_busy: 'resource-exhausted',
};

function toHttpsError({ code, details, message }: RefusalError): HttpsError {
  const status = STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, message, { code, details });
}

/**
 * Builds every Cloud Function. `createDependencies` runs on the first
 * invocation, because secrets are unreadable while a deploy loads this module.
 */
export function createFunctions(
  createDependencies: () => ServerDependencies,
  deployOptions: Pick<GlobalOptions, 'secrets'> = {},
) {
  const options = { region: FUNCTIONS_REGION, ...deployOptions };

  function createRuntime() {
    const dependencies = createDependencies();
    return { dependencies, handlers: createHandlers(dependencies) };
  }
  let runtime: ReturnType<typeof createRuntime> | undefined;
  const getRuntime = () => (runtime ??= createRuntime());

  async function handleCall(name: CallableName, call: CallableRequest) {
    const { dependencies, handlers } = getRuntime();
    const { access, requestSchema } = callableDefinitions[name];
    try {
      const caller = await authorizeCaller(
        dependencies,
        access,
        call.auth?.token,
      );
      const request = parseRequest(requestSchema, call.data);
      return await handlers[name](request, { ...dependencies, caller });
    } catch (error) {
      throw error instanceof RefusalError ? toHttpsError(error) : error;
    }
  }

  const callableNames = Object.keys(callableDefinitions) as CallableName[];
  const callableFunctions = callableNames.map(
    name =>
      [
        name,
        onCall({ ...options, ...callableOptions[name] }, call =>
          handleCall(name, call),
        ),
      ] as const,
  );

  const endpointFunctions = Object.entries(httpEndpoints).map(
    ([name, handleRequest]) =>
      [
        name,
        onRequest(options, (request, response) =>
          handleRequest(request, response, getRuntime().dependencies),
        ),
      ] as const,
  );

  const scheduledFunctions = Object.entries(schedules).map(
    ([name, schedule]) => {
      const minutes =
        schedule.intervalMinutes === 60 ? '0' : `*/${schedule.intervalMinutes}`;
      const scheduleOptions = {
        ...options,
        schedule: `${minutes} * * * *`,
        timeoutSeconds: SCHEDULE_TIMEOUT_SECONDS,
      };
      return [
        name,
        onSchedule(scheduleOptions, () =>
          schedule.run(getRuntime().dependencies),
        ),
      ] as const;
    },
  );

  const triggeredFunctions = Object.entries(creationTriggers).map(
    ([name, trigger]) =>
      [
        name,
        onDocumentCreated(
          {
            ...options,
            document: `${trigger.collection}/{documentId}` as const,
          },
          event =>
            trigger.run(event.params.documentId, getRuntime().dependencies),
        ),
      ] as const,
  );

  return {
    triggeredFunctions: Object.fromEntries(triggeredFunctions),
    httpsFunctions: Object.fromEntries([
      ...callableFunctions,
      ...endpointFunctions,
    ]),
    scheduledFunctions: Object.fromEntries(scheduledFunctions),
  };
}
