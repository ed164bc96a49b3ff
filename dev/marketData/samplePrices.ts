import type { DecimalString } from '../../domain/money/decimal';

/** The price at which each seeded market starts, by market id. */
export const SAMPLE_PRICES: Record<string, DecimalString> = {
  btc_krw: '95000000',
  eth_krw: '4400000',
  ltc_krw: '138200',
  zil_krw: '5.52',
  xrp_krw: '3142',
  xlm_krw: '412',
  sol_krw: '231500',
  doge_krw: '287',
  ada_krw: '912',
  trx_krw: '398',
  usdt_krw: '1420',
  link_krw: '24310',
};
