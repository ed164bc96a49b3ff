import { NETWORK_NAMES } from '../../../../domain/reference/networkNames';
import { queryAssets } from '../../../../domain/reference/queries';
import {
  MAX_IMPORTED_ADDRESSES,
  listAddressPools,
  validatePoolAddress,
  type AddressPoolLevel,
} from '../../../../domain/transfers/addressPool';
import type { PoolAddress } from '../../../../domain/transfers/custodyTypes';
import { queryAvailableAddresses } from '../../../../domain/transfers/queries';
import {
  countQuery,
  readDocuments,
  readQuery,
  requireDocument,
  type ReadScope,
} from '../../core/firestore';
import { deriveDocumentId } from '../../core/idempotency';
import type { CallHandler } from '../../core/serverArea';
import {
  createDocument,
  deleteDocument,
  runTransaction,
  type TransactionScope,
} from '../../core/transaction';
import { recordStaffAction } from '../../staff/auditLog';
import { requireValidResult } from '../addressValidation';
import { recordSetupChange } from './recordSetupChange';

export async function readPoolLevels(
  scope: ReadScope,
): Promise<AddressPoolLevel[]> {
  const pools = listAddressPools(await readQuery(scope, queryAssets()));
  return Promise.all(
    pools.map(async pool => ({
      ...pool,
      availableCount: await countQuery(
        scope,
        queryAvailableAddresses(pool.network),
      ),
    })),
  );
}

/** Adds and returns those of the distinct `addresses` that the pool lacks. */
export async function addPoolAddresses(
  scope: TransactionScope,
  addresses: Pick<PoolAddress, 'network' | 'address'>[],
): Promise<string[]> {
  const candidates = addresses.map(({ network, address }) => ({
    id: deriveDocumentId(network, address),
    network,
    address,
    isAvailable: true,
    importedAt: scope.now,
  }));
  const storedAddresses = await readDocuments(
    scope,
    'addressPool',
    candidates.map(candidate => candidate.id),
  );
  const additions = candidates.filter((_, index) => !storedAddresses[index]);
  for (const addition of additions) {
    createDocument(scope, 'addressPool', addition);
  }
  return additions.map(addition => addition.address);
}

export const importPoolAddresses: CallHandler<'importPoolAddresses'> = async (
  request,
  context,
) => {
  const { network } = await requireDocument(context, 'assets', request.symbol);
  const addresses = request.addresses.map(
    (text, index) =>
      requireValidResult(validatePoolAddress(network, text), {
        field: `addresses.${index}`,
      }).address,
  );
  return runTransaction(context, async scope => {
    const additions = await addPoolAddresses(
      scope,
      [...new Set(addresses)].map(address => ({ network, address })),
    );
    const importedCount = additions.length;
    if (importedCount > 0) {
      const summary = `Imported ${NETWORK_NAMES[network]} deposit addresses: ${importedCount}`;
      recordSetupChange(scope, context.caller, summary, additions);
    }
    return { importedCount, knownCount: addresses.length - importedCount };
  });
};

/** Removes one import's worth of addresses. Users keep those they have. */
export const discardPoolAddresses: CallHandler<'discardPoolAddresses'> = (
  { symbol, reason },
  context,
) =>
  runTransaction(context, async scope => {
    const { network } = await requireDocument(scope, 'assets', symbol);
    const addresses = await readQuery(
      scope,
      queryAvailableAddresses(network, MAX_IMPORTED_ADDRESSES),
    );
    for (const { id } of addresses) {
      deleteDocument(scope, 'addressPool', id);
    }
    recordStaffAction(scope, context.caller, {
      category: 'transfers',
      summary: `Discarded ${NETWORK_NAMES[network]} deposit addresses: ${addresses.length}`,
      reason,
    });
    return { discardedCount: addresses.length };
  });
