import { screen } from '@testing-library/react-native';
import { fundAccount } from '../../../dev/accounts/fundAccount';
import { createRelativeSeason } from '../../../dev/league/createRelativeSeason';
import { refreshLeague } from '../../../functions/src/league/refreshLeague';
import { launchApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpEmulatorExchange();

async function openLeague(user?: TestUser) {
  await launchApp({ user });
  await pressControl('League', 'tab');
}

async function submitAlias(alias: string) {
  await pressControl('Join the league');
  await typeText('Alias', alias);
  await pressControl('Join');
}

async function createEntrant(alias: string) {
  const user = await exchange.createUser({ balances: { KRW: '1000000' } });
  await user.call('joinLeague', {
    idempotencyKey: 'join-key',
    seasonId: 'season-1',
    alias,
  });
  return user;
}

describe('in an active season', () => {
  beforeEach(() =>
    exchange.setDocument('leagueSeasons', createRelativeSeason(1, -7, 82)),
  );

  it('check 11: a new entry has its rank pending until the next refresh', async () => {
    await openLeague(await exchange.createUser());

    await submitAlias('moonrun');
    expect(
      await screen.findByLabelText('Rank pending, moonrun, You, 0.00%'),
    ).toBeOnTheScreen();

    await refreshLeague(exchange.dependencies);
    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it('names the rule that an alias breaks', async () => {
    await openLeague(await exchange.createUser());

    await submitAlias('ab');

    expect(
      await screen.findByText('Use 3 to 16 characters.'),
    ).toBeOnTheScreen();
  });

  it('keeps a taken alias in its field', async () => {
    await createEntrant('moonrun');
    await openLeague(await exchange.createUser());

    await submitAlias('MoonRun');

    expect(await screen.findByText(/That alias is taken/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Alias')).toHaveDisplayValue('MoonRun');
  });

  it("shows the figures behind the user's return", async () => {
    const user = await createEntrant('moonrun');
    // A credit that is not a transfer counts as profit.
    await fundAccount(exchange.dependencies, user.userId, {
      balances: { KRW: '84200' },
    });
    await refreshLeague(exchange.dependencies);
    await openLeague(user);

    await pressControl('Your return');

    expect(
      await screen.findByLabelText('Current value, 1,084,200 KRW'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('− Start value, 1,000,000 KRW'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('− Net deposits, 0 KRW')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Profit ÷ start value, +8.42%'),
    ).toBeOnTheScreen();
  });

  it("pins the user's own row when it is outside the top 100", async () => {
    const user = await createEntrant('moonrun');
    const [entry] = await exchange.readDocuments('leagueEntries');
    await exchange.updateDocument('leagueEntries', entry.id, { rank: 101 });

    await openLeague(user);

    expect(
      await screen.findByLabelText('Rank 101, moonrun, You, 0.00%'),
    ).toBeOnTheScreen();
  });

  it('asks a visitor to sign in', async () => {
    await openLeague();

    expect(await screen.findByText('Sign in to join')).toBeOnTheScreen();
  });

  it('asks an unverified user to verify', async () => {
    await openLeague(await exchange.createUser({ kycState: 'none' }));

    expect(
      await screen.findByText('Verify identity to join'),
    ).toBeOnTheScreen();
  });
});

it('says when an upcoming season starts', async () => {
  await exchange.setDocument('leagueSeasons', createRelativeSeason(1, 3, 90));

  await openLeague(await exchange.createUser());

  expect(await screen.findByText(/Starts in 3 days/)).toBeOnTheScreen();
});
