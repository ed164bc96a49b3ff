import { INITIAL_MARKETS } from '../../../../domain/reference/initialMarkets';
import { buildOrderTerms, setFieldText, type TicketDraft } from './ticketDraft';

const view = {
  market: INITIAL_MARKETS[0],
  book: { bids: [], asks: [{ price: '95000000', qty: '1' }] },
};

function createDraft(
  texts: TicketDraft['texts'],
  orderType: TicketDraft['orderType'] = 'limit',
): TicketDraft {
  return { side: 'buy', orderType, texts };
}

it('rounds a quantity that is derived from a total down', () => {
  const draft = createDraft({ price: '95000000', total: '1000000' });

  expect(buildOrderTerms(draft, view)?.qty).toBe('0.01052631');
});

it('forgets the quantity when a total is entered', () => {
  const draft = createDraft({ price: '95000000', qty: '1' });

  expect(setFieldText(draft, 'total', '5').texts).toEqual({
    price: '95000000',
    total: '5',
  });
});

it('has no terms while the quantity is still zero', () => {
  const draft = createDraft({ price: '95000000', qty: '0.0' });

  expect(buildOrderTerms(draft, view)).toBeUndefined();
});

it('has no terms for a stop-limit order without its stop', () => {
  const draft = createDraft({ price: '95000000', qty: '1' }, 'stop_limit');

  expect(buildOrderTerms(draft, view)).toBeUndefined();
});

it('leaves out a stop that was entered for another order type', () => {
  const draft = createDraft({
    price: '95000000',
    stopPrice: '96000000',
    qty: '1',
  });

  expect(buildOrderTerms(draft, view)).not.toHaveProperty('stopPrice');
});

it('gives a market order its protection price, not the entered one', () => {
  const draft = createDraft({ price: '1000', total: '10000' }, 'market');

  expect(buildOrderTerms(draft, view)).toMatchObject({
    price: '99750000',
    total: '10000',
  });
});
