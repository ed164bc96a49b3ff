import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { SEASON, startLeagueExchange } from './startLeagueExchange';

const SECOND_SEASON = {
  number: 2,
  firstDate: '2027-04-01',
  lastDate: '2027-06-30',
};

const exchange = setUpHostedExchange(startLeagueExchange);
let staff: TestUser;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
});

it('schedules a season between two KST midnights', async () => {
  expect(await staff.call('saveLeagueSeason', SECOND_SEASON)).toMatchObject({
    state: 'upcoming',
    startsAt: Date.parse('2027-03-31T15:00:00Z'),
    endsAt: Date.parse('2027-06-30T15:00:00Z'),
  });
});

it('activates the next season as the previous one ends', async () => {
  await staff.call('saveLeagueSeason', SECOND_SEASON);

  await exchange.endSeason();

  expect(await exchange.readDocuments('leagueSeasons')).toMatchObject([
    { number: 1, state: 'ended' },
    { number: 2, state: 'active' },
  ]);
});

it.each([
  ['season_overlap', { firstDate: '2027-03-31' }],
  ['season_dates_reversed', { firstDate: '2027-07-01' }],
])('refuses with %s', async (code, dates) => {
  await expect(
    staff.call('saveLeagueSeason', { ...SECOND_SEASON, ...dates }),
  ).rejects.toMatchObject({ code });
});

it('deletes an upcoming season', async () => {
  const { id } = await staff.call('saveLeagueSeason', SECOND_SEASON);

  await staff.call('deleteLeagueSeason', { seasonId: id });

  expect(await exchange.readDocument('leagueSeasons', id)).toBeUndefined();
});

it('refuses to delete a season that has started', async () => {
  await expect(
    staff.call('deleteLeagueSeason', { seasonId: SEASON.id }),
  ).rejects.toMatchObject({ code: 'season_already_started' });
});
