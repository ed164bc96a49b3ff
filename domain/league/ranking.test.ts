import { createLeagueEntry } from '../../dev/league/createLeagueEntry';
import { createLeaderboard, rankEntries } from './ranking';
import type { LeagueEntry } from './types';

function createEntry(alias: string, fields: Partial<LeagueEntry> = {}) {
  const entry = createLeagueEntry({
    seasonId: 'season-1',
    userId: `${alias}UserId`,
    displayAlias: alias,
    joinedAt: 0,
    joinValueKrw: '1000000',
  });
  return { ...entry, ...fields };
}

function getRanks(...entries: LeagueEntry[]) {
  return Object.fromEntries(
    rankEntries(entries).map(entry => [entry.displayAlias, entry.rank]),
  );
}

describe('rankEntries', () => {
  it('orders returns as numbers, highest first', () => {
    const ranks = getRanks(
      createEntry('loss', { returnPct: '-20' }),
      createEntry('nine', { returnPct: '9' }),
      createEntry('ten', { returnPct: '10' }),
    );

    expect(ranks).toEqual({ ten: 1, nine: 2, loss: 3 });
  });

  it('gives a tie to the earlier entry', () => {
    const ranks = getRanks(
      createEntry('after', { joinedAt: 2 }),
      createEntry('before', { joinedAt: 1 }),
    );

    expect(ranks).toEqual({ before: 1, after: 2 });
  });

  it('gives a disqualified entry no rank', () => {
    const ranks = getRanks(
      createEntry('removed', { returnPct: '99', reviewState: 'disqualified' }),
      createEntry('kept'),
    );

    expect(ranks).toEqual({ kept: 1, removed: undefined });
  });
});

describe('createLeaderboard', () => {
  it('publishes no user id or amount, and a return with two decimals', () => {
    const entries = rankEntries([createEntry('one', { returnPct: '8.4159' })]);

    expect(createLeaderboard('season-1', entries).rows).toEqual([
      { rank: 1, displayAlias: 'one', returnPct: '8.42', isToppedUp: false },
    ]);
  });

  it('lists 100 of 101 ranked entries', () => {
    const entries = Array.from({ length: 101 }, (_, index) =>
      createEntry(`alias${index}`),
    );

    const leaderboard = createLeaderboard('season-1', rankEntries(entries));

    expect(leaderboard.rows).toHaveLength(100);
    expect(leaderboard.rankedCount).toBe(101);
  });
});
