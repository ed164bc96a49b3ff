export function getMarketId(symbol: string): string {
  return `${symbol.toLowerCase()}_krw`;
}

export function getBaseSymbol(marketId: string): string {
  return marketId.replace(/_krw$/, '').toUpperCase();
}
