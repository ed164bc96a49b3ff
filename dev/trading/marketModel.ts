import { Decimal, type DecimalString } from '../../domain/money/decimal';
import type { Market } from '../../domain/reference/types';
import { DAY_MS, SECOND_MS, type EpochMs } from '../../domain/time/duration';
import { calculateQtyFromTotal } from '../../domain/trading/order/orderAmounts';
import { calculateMinQty } from '../../domain/trading/ticket/ticketSizes';
import type { Order } from '../../domain/trading/types';
import type { MarketProfile } from '../marketData/marketProfiles';
import { drawNormal, type Random } from '../random/createSeededRandom';
import { SIMULATED_USER_IDS } from './simulatedAccounts';

/** What the simulated traders believe of one market. It holds no money. */
export interface MarketModel {
  market: Market;
  profile: MarketProfile;
  random: Random;
  /** The maker quotes around it; the taker takes every order that crosses it. */
  fairPrice: number;
  updatedAt: EpochMs;
}

const LEVEL_SPACING_RATE = 0.0001;

/** A customer's order within this distance, or two ticks, attracts the price. */
const NEAR_PRICE_RATE = 0.005;

/** Lets a customer see an order open before it fills. */
const MIN_ORDER_AGE_MS = 4 * SECOND_MS;

const MAX_LEVELS_PER_MOVE = 4;

/** The average distance between two quotes, in won. */
export function getLevelSpacing({ market, fairPrice }: MarketModel): number {
  return Math.max(Number(market.tickSize), fairPrice * LEVEL_SPACING_RATE);
}

/** A valid quantity whose value is log-normal around `medianValueKrw`. */
export function drawQty(
  { market, random }: MarketModel,
  price: DecimalString,
  medianValueKrw: number,
): DecimalString {
  const valueKrw = new Decimal(
    medianValueKrw * Math.exp(0.8 * drawNormal(random)),
  );
  return Decimal.max(
    calculateQtyFromTotal(valueKrw, price, market),
    calculateMinQty(price, market),
  ).toFixed();
}

function findNearCustomerPrice(
  { market, fairPrice }: MarketModel,
  restingOrders: readonly Order[],
  now: EpochMs,
): number | undefined {
  const maxDistance = Math.max(
    fairPrice * NEAR_PRICE_RATE,
    2 * Number(market.tickSize),
  );
  return restingOrders
    .filter(order => !SIMULATED_USER_IDS.includes(order.userId))
    .filter(order => now - order.createdAt >= MIN_ORDER_AGE_MS)
    .map(order => Number(order.price))
    .find(price => Math.abs(price - fairPrice) <= maxDistance);
}

/** A random walk, unless a customer's order rests near the price. */
export function advanceMarketModel(
  model: MarketModel,
  restingOrders: readonly Order[],
  now: EpochMs,
): MarketModel {
  const { profile, random, fairPrice, updatedAt } = model;
  const volatility =
    profile.dailyVolatility * Math.sqrt(Math.abs(now - updatedAt) / DAY_MS);
  const targetPrice =
    findNearCustomerPrice(model, restingOrders, now) ??
    fairPrice * Math.exp(volatility * drawNormal(random));
  const maxMove = MAX_LEVELS_PER_MOVE * getLevelSpacing(model);
  return {
    ...model,
    fairPrice: Math.min(
      Math.max(targetPrice, fairPrice - maxMove),
      fairPrice + maxMove,
    ),
    updatedAt: now,
  };
}
