import type { Response } from 'express';
import type { CallableOptions, Request } from 'firebase-functions/https';
import type {
  AccessOf,
  CallableName,
  CollectionName,
  ParsedRequestOf,
  ResponseOf,
} from '../../../domain/contract';
import type { AreaContract } from '../../../domain/core/contractTypes';
import type { PasswordCaller, SessionCaller } from './authorizeCaller';
import type { ServerDependencies } from './dependencies';

export interface CallContext<
  Caller = SessionCaller,
> extends ServerDependencies {
  caller: Caller;
}

/** Runs after the caller is authorised and the request is parsed. */
export type CallHandler<Name extends CallableName> = (
  request: ParsedRequestOf<Name>,
  context: CallContext<
    AccessOf<Name> extends 'password' ? PasswordCaller : SessionCaller
  >,
) => Promise<ResponseOf<Name>>;

export interface Schedule {
  /** A divisor of 60: the schedule runs at those minutes of every hour. */
  intervalMinutes: 1 | 5 | 15 | 60;
  /** Must be safe to run twice, and to overlap with itself. */
  run(dependencies: ServerDependencies): Promise<void>;
}

/** Runs after a document is created: at least once, and in no set order. */
export interface CreationTrigger {
  collection: CollectionName;
  run(documentId: string, dependencies: ServerDependencies): Promise<void>;
}

export type HttpHandler = (
  request: Request,
  response: Response,
  dependencies: ServerDependencies,
) => Promise<void>;

type CallableNameOf<Contract extends AreaContract> =
  keyof Contract['callables'] & CallableName;

/** The server side of one product area. Each key is a deployed function. */
export interface ServerArea<Contract extends AreaContract> {
  /** Called once per process, so handlers can share in-process state. */
  createHandlers(dependencies: ServerDependencies): {
    [Name in CallableNameOf<Contract>]: CallHandler<Name>;
  };
  callableOptions?: { [Name in CallableNameOf<Contract>]?: CallableOptions };
  schedules?: Record<string, Schedule>;
  creationTriggers?: Record<string, CreationTrigger>;
  httpEndpoints?: Record<string, HttpHandler>;
}
