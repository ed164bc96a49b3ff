import type { CallableOptions } from 'firebase-functions/https';
import type { CallableName } from '../../domain/contract';
import { accountArea } from './account';
import { authArea } from './auth';
import { feesArea } from './fees';
import { kycArea } from './kyc';
import { leagueArea } from './league';
import { mailArea } from './mail';
import { marketDataArea } from './marketData';
import { monitoringArea } from './monitoring';
import { notificationsArea } from './notifications';
import { photosArea } from './photos';
import { portfolioArea } from './portfolio';
import { priceAlertsArea } from './priceAlerts';
import { staffArea } from './staff';
import { supportArea } from './support';
import { tradingArea } from './trading';
import { transfersArea } from './transfers';
import type { ServerDependencies } from './core/dependencies';
import type { CreationTrigger, HttpHandler, Schedule } from './core/serverArea';

const areas = [
  accountArea,
  authArea,
  feesArea,
  kycArea,
  leagueArea,
  mailArea,
  marketDataArea,
  monitoringArea,
  notificationsArea,
  photosArea,
  portfolioArea,
  priceAlertsArea,
  staffArea,
  supportArea,
  tradingArea,
  transfersArea,
];

/** `ServerArea` has checked each handler against its callable's types. */
type UntypedHandler = (request: unknown, context: unknown) => Promise<unknown>;

export function createHandlers(
  dependencies: ServerDependencies,
): Record<CallableName, UntypedHandler> {
  return Object.assign(
    {},
    ...areas.map(area => area.createHandlers(dependencies)),
  );
}

export const callableOptions: Partial<Record<CallableName, CallableOptions>> =
  Object.assign({}, ...areas.map(area => area.callableOptions));

export const schedules: Record<string, Schedule> = Object.assign(
  {},
  ...areas.map(area => area.schedules),
);

export const httpEndpoints: Record<string, HttpHandler> = Object.assign(
  {},
  ...areas.map(area => area.httpEndpoints),
);

export const creationTriggers: Record<string, CreationTrigger> = Object.assign(
  {},
  ...areas.map(area => area.creationTriggers),
);
