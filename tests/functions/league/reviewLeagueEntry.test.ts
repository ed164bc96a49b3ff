import { addCompletedDeposit } from '../../../dev/league/completedDeposits';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { startLeagueExchange } from './startLeagueExchange';

type Entrant = TestUser & { entryId: string };

const exchange = setUpHostedExchange(startLeagueExchange);
let staff: TestUser;
let toppedUpEntrant: Entrant;
let otherEntrant: Entrant;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  otherEntrant = await exchange.createEntrant('other', { BTC: '0.01' });
  toppedUpEntrant = await exchange.createEntrant('topped', { KRW: '100000' });
  await addCompletedDeposit(exchange.dependencies, {
    userId: toppedUpEntrant.userId,
    symbol: 'BTC',
    amount: '1',
    valueKrw: '100000000',
  });
  await exchange.setBtcPrice('101000000');
  await exchange.runNextRefresh();
});

function reviewEntry(
  { entryId }: Entrant,
  reviewState: 'cleared' | 'disqualified',
  reviewer = staff,
) {
  return reviewer.call('reviewLeagueEntry', {
    entryId,
    reviewState,
    reason: 'Checked',
  });
}

it('lists only the topped-up entry for review', async () => {
  const { items } = await staff.call('listFlaggedLeagueEntries', {
    reviewState: 'pending',
  });

  expect(items).toMatchObject([
    { returnPct: '1000', customer: { email: toppedUpEntrant.email } },
  ]);
});

it('moves the other entries up after a disqualification', async () => {
  await reviewEntry(toppedUpEntrant, 'disqualified');

  await exchange.runNextRefresh();

  expect(await exchange.readLeaderboardRows()).toMatchObject([
    { rank: 1, displayAlias: 'other' },
  ]);
});

it('keeps the final returns when it disqualifies after the end', async () => {
  await exchange.endSeason();
  await exchange.setBtcPrice('50000000');

  await reviewEntry(toppedUpEntrant, 'disqualified');
  await exchange.runNextRefresh();

  expect(await exchange.readLeaderboardRows()).toMatchObject([
    { rank: 1, displayAlias: 'other', returnPct: '1' },
  ]);
});

it('notifies the disqualified user', async () => {
  await reviewEntry(toppedUpEntrant, 'disqualified');

  const notifications = await exchange.readDocuments('notifications', [
    'userId',
    '==',
    toppedUpEntrant.userId,
  ]);
  expect(notifications.map(({ event }) => event.type)).toContain(
    'league_disqualification',
  );
});

it('records one audit entry for a repeated decision', async () => {
  await reviewEntry(toppedUpEntrant, 'disqualified');
  await reviewEntry(toppedUpEntrant, 'disqualified');

  expect(await exchange.readDocuments('auditLog')).toMatchObject([
    {
      staffId: staff.userId,
      userId: toppedUpEntrant.userId,
      reason: 'Checked',
    },
  ]);
});

it('does not flag a cleared entry again', async () => {
  await reviewEntry(toppedUpEntrant, 'cleared');

  await exchange.runNextRefresh();

  expect(await exchange.readEntry(toppedUpEntrant)).toMatchObject({
    rank: 1,
    reviewState: 'cleared',
  });
});

it('refuses to disqualify an entry that is not flagged', async () => {
  await expect(reviewEntry(otherEntrant, 'disqualified')).rejects.toMatchObject(
    {
      code: 'league_entry_not_flagged',
    },
  );
});

it("refuses a review of the reviewer's own entry", async () => {
  await exchange.updateDocument('users', toppedUpEntrant.userId, {
    role: 'staff',
  });

  await expect(
    reviewEntry(toppedUpEntrant, 'cleared', toppedUpEntrant),
  ).rejects.toMatchObject({ code: 'own_account' });
});
