import { KRW } from '../../../domain/reference/types';

export function sortWonFirst<Item extends { symbol: string }>(
  items: Item[],
): Item[] {
  return [
    ...items.filter(item => item.symbol === KRW),
    ...items.filter(item => item.symbol !== KRW),
  ];
}
