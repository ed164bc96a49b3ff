import { INITIAL_ASSETS } from '../../domain/reference/initialAssets';
import { KRW } from '../../domain/reference/types';
import { listAddressPools } from '../../domain/transfers/addressPool';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  runTransaction,
  setDocument,
} from '../../functions/src/core/transaction';
import { addPoolAddresses } from '../../functions/src/transfers/custody/addressPool';
import { generateAddress } from '../addresses/generateAddress';

const RECEIVING_ACCOUNT = {
  bankCode: '089',
  accountNumber: '100000000001',
  holderName: 'Naru',
};

/** Sets the receiving account, and gives each pool `addressCount` addresses. */
export function setUpDeposits(
  dependencies: ServerDependencies,
  addressCount = 3,
): Promise<void> {
  const addresses = listAddressPools(INITIAL_ASSETS).flatMap(
    ({ network, isShared }) =>
      Array.from({ length: isShared ? 1 : addressCount }, (_, index) => ({
        network,
        address: generateAddress(network, `pool-${index}`),
      })),
  );
  return runTransaction(dependencies, async scope => {
    await addPoolAddresses(scope, addresses);
    setDocument(scope, 'receivingAccounts', {
      id: KRW,
      account: RECEIVING_ACCOUNT,
    });
  });
}
