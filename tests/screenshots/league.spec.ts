import { fundAccount } from '../../dev/accounts/fundAccount';
import { createRelativeSeason } from '../../dev/league/createRelativeSeason';
import { forceLeagueRefresh } from '../../dev/league/forceLeagueRefresh';
import { seedLeague } from '../../dev/league/seedLeague';
import { getLeagueEntryId } from '../../domain/league/types';
import { test } from './fixtures';

test('league for a visitor', async ({ app, exchange, t, captureScreen }) => {
  await app.open();
  await app.setNetworkMode('cut');
  await app.navigate('Tabs', { screen: 'League' });
  await captureScreen('league-loading', app.page.getByRole('progressbar'));
  await app.setOnline(false);
  await captureScreen('league-offline', t('common.offlineTitle'));
  await app.setOnline(true);
  await captureScreen('league-no-season', t('league.noSeason.title'));

  await app.pressControl(t('league.readRules'));
  await captureScreen('league-rules', t('league.formula.title'));
  await app.pressControl(t('common.back'));

  await exchange.setDocument('leagueSeasons', createRelativeSeason(1, 3, 92));
  await captureScreen('league-upcoming', t('league.noRanks.upcoming.title'));
  await exchange.setDocument('leagueSeasons', createRelativeSeason(1, 0, 89));
  await captureScreen('league-visitor', t('league.signInToJoin'));
});

test('league for a trader', async ({
  app,
  exchange,
  page,
  t,
  captureScreen,
}) => {
  const { dependencies } = exchange;
  const user = await exchange.createUser({
    kycState: 'none',
    balances: { KRW: '10000000' },
  });
  const { userId } = user;
  const member = await exchange.createUser({ balances: { KRW: '1000000' } });
  await seedLeague(dependencies, member.userId);
  await app.open(user);
  await app.navigate('Tabs', { screen: 'League' });
  await captureScreen('league-unverified', t('league.verifyToJoin'));

  await exchange.updateDocument('users', userId, { kycState: 'approved' });
  await app.pressControl(t('league.join'));
  await captureScreen('league-join', t('league.joinForm.aliasHint'));
  const aliasField = page.getByRole('textbox', {
    name: t('league.joinForm.alias'),
  });
  await aliasField.fill('Sample_Bid');
  await aliasField.press('Enter');
  await captureScreen('league-join-error', t('league.errors.alias_taken'));
  await aliasField.fill('moonrun');
  await aliasField.press('Enter');
  await page
    .getByText(t('league.joinForm.joined', { alias: 'moonrun' }))
    .click();
  await captureScreen('league-pending', t('league.notices.pending'));

  await fundAccount(dependencies, userId, { balances: { KRW: '642000' } });
  await forceLeagueRefresh(dependencies);
  await captureScreen('league-ranked', '+6.42%');
  await page.getByRole('button', { name: t('league.yourReturn') }).click();
  await captureScreen('league-figures', t('league.figures.title'));
  await app.pressControl(t('common.close'));

  const entryId = getLeagueEntryId('season-2', userId);
  await exchange.updateDocument('leagueEntries', entryId, {
    rank: 1,
    returnPct: '1001',
    isToppedUp: true,
    reviewState: 'pending',
  });
  await captureScreen('league-topped-up', t('league.notices.toppedUp'));
  await exchange.updateDocument('leagueEntries', entryId, {
    reviewState: 'disqualified',
  });
  await forceLeagueRefresh(dependencies);
  await captureScreen('league-disqualified', t('league.unranked'));

  await app.pressControl(t('league.otherSeasons'));
  await captureScreen('league-seasons', t('league.season', { number: 3 }));
  await app.pressControl(t('league.season', { number: 1 }), 'radio');
  await captureScreen('league-ended', t('league.finalRanks'));
});
