const COIN_MARK_URL = new URL('../theme/coinMark.svg', import.meta.url).href;

export function CoinMark({ size }: { size: number }) {
  return <img src={COIN_MARK_URL} width={size} height={size} alt="" />;
}
