import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { installReferenceData } from '../../functions/src/setup/installReferenceData';
import { seedTestLogins } from '../accounts/seedTestLogins';
import { seedIdentityQueue } from '../kyc/seedIdentityQueue';
import { seedLeague } from '../league/seedLeague';
import { seedMarketHistory } from '../marketData/seedMarketHistory';
import { seedPortfolioHistory } from '../portfolio/seedPortfolioHistory';
import { seedSupport } from '../support/seedSupport';
import { seedTrading } from '../trading/seedTrading';
import { seedCustody } from '../transfers/seedCustody';

/** Fills an empty database. Each step may use the data of the ones before. */
export async function seedDevData(
  dependencies: ServerDependencies,
): Promise<void> {
  await installReferenceData(dependencies.firestore);
  await seedSupport(dependencies);
  await seedMarketHistory(dependencies);
  await seedTestLogins(dependencies);
  await seedIdentityQueue(dependencies);
  await seedTrading(dependencies);
  await seedPortfolioHistory(dependencies);
  await seedLeague(dependencies);
  await seedCustody(dependencies);
}
