import { addSampleTradingDay } from '../support/addSampleTradingDay';
import { test } from './fixtures';

test('fee plan', async ({ app, exchange, page, t, captureScreen }) => {
  const selectReward = () => page.getByRole('radio').last().click();
  await app.open();
  await app.navigate('FeePlan');
  await captureScreen('fees-visitor', t('fees.termsTitle'));

  const user = await exchange.createUser();
  await addSampleTradingDay(exchange, user);
  await app.open(user);
  await app.navigate('FeePlan');
  await captureScreen('fees-plans', /18,400/);

  await page.getByText(t('fees.terms.rebate.text')).scrollIntoViewIfNeeded();
  await captureScreen('fees-terms', t('fees.termsTitle'));

  await selectReward();
  await app.pressControl(/^(Switch to Reward|리워드 플랜으로 변경)$/);
  await captureScreen('fees-confirm', t('fees.confirm.message'));

  await app.pressControl(t('fees.confirm.action'));
  await page.getByText(/18,400/).scrollIntoViewIfNeeded();
  await captureScreen('fees-cooldown', /You can switch again|부터 다시 변경/);
});
