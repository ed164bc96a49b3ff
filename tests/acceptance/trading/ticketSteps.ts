import { screen } from '@testing-library/react-native';
import type { OrderTerms } from '../../../domain/trading/types';
import { launchApp } from '../../support/launchApp';
import { placeOrder } from '../../support/orderCommands';
import { pressControl, typeOnKeypad } from '../../support/phoneActions';
import type { TestExchange, TestUser } from '../../support/TestExchange';

export async function openBtcMarket(user?: TestUser) {
  const app = await launchApp({ user });
  await pressControl(/^Bitcoin, /);
  return app;
}

export async function openBtcTicket(
  user: TestUser | undefined,
  side: 'Buy' | 'Sell' = 'Buy',
) {
  const app = await openBtcMarket(user);
  await pressControl(side);
  await screen.findByText('Max');
  return app;
}

/** Enters amounts by field label, in the order given. */
export async function enterAmounts(amounts: Record<string, string>) {
  for (const [label, amount] of Object.entries(amounts)) {
    await pressControl(new RegExp(`^${label}, `));
    await typeOnKeypad(amount);
  }
}

export async function selectOrderType(name: string) {
  await pressControl(/^Order type, /);
  await pressControl(name, 'radio');
}

/** Places an order of a new, funded user. */
export async function placeCounterOrder(
  exchange: TestExchange,
  terms: Partial<OrderTerms>,
) {
  const counterparty = await exchange.createUser({
    balances: { KRW: '100000000', BTC: '1' },
  });
  return placeOrder(counterparty, terms);
}
