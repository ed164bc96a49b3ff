import { randomInt } from 'node:crypto';
import { RefusalError } from '../../../../domain/core/RefusalError';
import type { Asset, Network } from '../../../../domain/reference/types';
import type { DepositRoute } from '../../../../domain/transfers/custodyTypes';
import {
  findDepositCode,
  type BankDeposit,
  type CoinDeposit,
} from '../../../../domain/transfers/depositReport';
import {
  queryAvailableAddresses,
  queryDepositRoute,
} from '../../../../domain/transfers/queries';
import { readDocument, readQuery, type ReadScope } from '../../core/firestore';
import { setDocument, type TransactionScope } from '../../core/transaction';
import { findBankAccountOwnerId } from '../../kyc/bankAccountClaims';

const MAX_MEMO_ATTEMPTS = 5;

type RouteKey = Pick<DepositRoute, 'network' | 'address' | 'memo'>;

function getRouteId(userId: string, network: Network): string {
  return `${userId}_${network}`;
}

export function readUserRoute(
  scope: ReadScope,
  userId: string,
  network: Network,
): Promise<DepositRoute | undefined> {
  return readDocument(scope, 'depositRoutes', getRouteId(userId, network));
}

async function findRouteUserId(scope: ReadScope, key: RouteKey) {
  const [route] = await readQuery(scope, queryDepositRoute(key));
  return route?.userId;
}

export async function findCoinRecipientId(
  scope: ReadScope,
  { address, memo }: CoinDeposit,
  { network, needsMemo }: Asset,
): Promise<string | undefined> {
  return needsMemo && memo === undefined
    ? undefined
    : findRouteUserId(scope, { network, address, memo });
}

/** A deposit code names the intended user, so it precedes the sender. */
export async function findBankRecipientId(
  scope: ReadScope,
  deposit: BankDeposit,
): Promise<string | undefined> {
  const memo = findDepositCode(deposit.memo);
  const codeOwnerId =
    memo &&
    (await findRouteUserId(scope, { network: 'bank', address: '', memo }));
  return codeOwnerId ?? findBankAccountOwnerId(scope, deposit.sender);
}

/** Nine random digits: a typing error is unlikely to name another user. */
async function generateUnusedMemo(
  scope: ReadScope,
  key: Omit<RouteKey, 'memo'>,
): Promise<string> {
  for (let attempt = 0; attempt < MAX_MEMO_ATTEMPTS; attempt += 1) {
    const memo = String(randomInt(1e8, 1e9));
    if (!(await findRouteUserId(scope, { ...key, memo }))) {
      return memo;
    }
  }
  throw new RefusalError('server_busy');
}

async function allocateRouteKey(
  scope: TransactionScope,
  { network, needsMemo }: Asset,
): Promise<RouteKey> {
  if (network === 'bank') {
    const key = { network, address: '' };
    return { ...key, memo: await generateUnusedMemo(scope, key) };
  }
  const [poolAddress] = await readQuery(
    scope,
    queryAvailableAddresses(network, 1),
  );
  if (!poolAddress) {
    throw new RefusalError('deposit_instructions_unavailable');
  }
  const key = { network, address: poolAddress.address };
  if (needsMemo) {
    return { ...key, memo: await generateUnusedMemo(scope, key) };
  }
  setDocument(scope, 'addressPool', { ...poolAddress, isAvailable: false });
  return key;
}

/** Returns the user's route on the asset's network, assigning one if needed. */
export async function ensureUserRoute(
  scope: TransactionScope,
  userId: string,
  asset: Asset,
): Promise<DepositRoute> {
  const storedRoute = await readUserRoute(scope, userId, asset.network);
  if (storedRoute) {
    return storedRoute;
  }
  const route = {
    id: getRouteId(userId, asset.network),
    userId,
    ...(await allocateRouteKey(scope, asset)),
  };
  setDocument(scope, 'depositRoutes', route);
  return route;
}
