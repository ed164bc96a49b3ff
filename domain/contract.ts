import type * as z from 'zod';
import { accountContract } from './account/contract';
import { addressesContract } from './addresses/contract';
import { authContract } from './auth/contract';
import { coreContract } from './core/contract';
import { feesContract } from './fees/contract';
import { kycContract } from './kyc/contract';
import { leagueContract } from './league/contract';
import { mailContract } from './mail/contract';
import { marketDataContract } from './marketData/contract';
import { monitoringContract } from './monitoring/contract';
import { notificationsContract } from './notifications/contract';
import { photosContract } from './photos/contract';
import { portfolioContract } from './portfolio/contract';
import { priceAlertsContract } from './priceAlerts/contract';
import { staffContract } from './staff/contract';
import { supportContract } from './support/contract';
import { tradingContract } from './trading/contract';
import { transfersContract } from './transfers/contract';

const areaContracts = [
  accountContract,
  addressesContract,
  authContract,
  coreContract,
  feesContract,
  kycContract,
  leagueContract,
  mailContract,
  marketDataContract,
  monitoringContract,
  notificationsContract,
  photosContract,
  portfolioContract,
  priceAlertsContract,
  staffContract,
  supportContract,
  tradingContract,
  transfersContract,
] as const;

export const collectionDefinitions = {
  ...accountContract.collections,
  ...addressesContract.collections,
  ...authContract.collections,
  ...coreContract.collections,
  ...feesContract.collections,
  ...kycContract.collections,
  ...leagueContract.collections,
  ...mailContract.collections,
  ...marketDataContract.collections,
  ...monitoringContract.collections,
  ...notificationsContract.collections,
  ...photosContract.collections,
  ...portfolioContract.collections,
  ...priceAlertsContract.collections,
  ...staffContract.collections,
  ...supportContract.collections,
  ...tradingContract.collections,
  ...transfersContract.collections,
};

export const callableDefinitions = {
  ...accountContract.callables,
  ...addressesContract.callables,
  ...authContract.callables,
  ...coreContract.callables,
  ...feesContract.callables,
  ...kycContract.callables,
  ...leagueContract.callables,
  ...mailContract.callables,
  ...marketDataContract.callables,
  ...monitoringContract.callables,
  ...notificationsContract.callables,
  ...photosContract.callables,
  ...portfolioContract.callables,
  ...priceAlertsContract.callables,
  ...staffContract.callables,
  ...supportContract.callables,
  ...tradingContract.callables,
  ...transfersContract.callables,
};

export type CollectionName = keyof typeof collectionDefinitions;

export type DocumentOf<Name extends CollectionName> = NonNullable<
  (typeof collectionDefinitions)[Name]['documentType']
>;

type Callables = typeof callableDefinitions;

export type CallableName = keyof Callables;

export type AccessOf<Name extends CallableName> = Callables[Name]['access'];

/** What a client sends. */
export type RequestOf<Name extends CallableName> = z.input<
  Callables[Name]['requestSchema']
>;

/** What a handler receives, after the schema has normalised the request. */
export type ParsedRequestOf<Name extends CallableName> = z.output<
  Callables[Name]['requestSchema']
>;

export type ResponseOf<Name extends CallableName> = Exclude<
  Callables[Name]['responseType'],
  undefined
>;

/** Calls a Cloud Function. Rejects with a `RefusalError`. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
) => Promise<ResponseOf<Name>>;

type AnyAreaContract = (typeof areaContracts)[number];

export type AppErrorCode = AnyAreaContract['errorCodes'][number];
export type StaffErrorCode = AnyAreaContract['staffErrorCodes'][number];
export type ErrorCode = AppErrorCode | StaffErrorCode;

export const APP_ERROR_CODES = areaContracts.flatMap<AppErrorCode>(
  area => area.errorCodes,
);

const errorCodes = new Set<unknown>([
  ...APP_ERROR_CODES,
  ...areaContracts.flatMap<StaffErrorCode>(area => area.staffErrorCodes),
]);

export function isErrorCode(value: unknown): value is ErrorCode {
  return errorCodes.has(value);
}
