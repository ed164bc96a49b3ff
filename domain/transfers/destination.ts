import type { CoinDestination } from './types';

/** An address is known per asset and memo. No address contains a colon. */
export function getDestinationKey(
  symbol: string,
  { address, memo = '' }: CoinDestination,
): string {
  return `${symbol}:${address}:${memo}`;
}

/**
 * Users share a memo network's address, so it is another user's only if the
 * destination has another memo.
 */
export function isOwnDepositAddress(
  destination: CoinDestination,
  depositRoute: CoinDestination | undefined,
): boolean {
  return (
    destination.address === depositRoute?.address &&
    (destination.memo === undefined || destination.memo === depositRoute.memo)
  );
}
