import type { DecimalString } from '../../domain/money/decimal';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { createAccount } from '../accounts/createAccount';
import { addCompletedDeposit } from './completedDeposits';

export interface Entrant {
  userId: string;
  alias: string;
  returnPct: DecimalString;
  /** Deposited after joining. */
  depositKrw?: DecimalString;
}

const SAMPLE_ENTRANTS: Omit<Entrant, 'userId'>[] = [
  { alias: '예시_고래', returnPct: '41.07' },
  { alias: 'sample_candle', returnPct: '33.9' },
  { alias: 'sample_bid', returnPct: '29.15' },
  { alias: 'sample_top_up', returnPct: '24.6', depositKrw: '50000000' },
  { alias: '예시_장기투자', returnPct: '22.18' },
  { alias: 'sample_maker', returnPct: '19.73' },
  { alias: '열여섯글자를꽉채운예시용긴닉네임', returnPct: '15.2' },
  { alias: 'sample_tick', returnPct: '11.86' },
  { alias: 'sample_swing', returnPct: '9.04' },
  { alias: '예시_단타', returnPct: '2.5' },
  { alias: 'sample_taker', returnPct: '-3.61' },
  { alias: 'sample_dip', returnPct: '-12.4' },
];

/** Their coins make the returns move with the market at each refresh. */
export async function createSampleEntrants(
  dependencies: ServerDependencies,
): Promise<Entrant[]> {
  const entrants: Entrant[] = [];
  for (const [index, sample] of SAMPLE_ENTRANTS.entries()) {
    const coinSymbol = index % 2 === 0 ? 'BTC' : 'ETH';
    const { userId } = await createAccount(dependencies, {
      email: `league${index + 1}@example.com`,
      balances: { KRW: '1000000', [coinSymbol]: '0.1' },
    });
    if (sample.depositKrw) {
      await addCompletedDeposit(dependencies, {
        userId,
        symbol: 'KRW',
        amount: sample.depositKrw,
        valueKrw: sample.depositKrw,
      });
    }
    entrants.push({ ...sample, userId });
  }
  return entrants;
}
