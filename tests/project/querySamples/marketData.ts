import {
  queryCandlePages,
  queryTickers,
} from '../../../domain/marketData/queries';

export default {
  queryCandlePages: [
    queryCandlePages({ marketId: 'btc_krw', interval: '1m' }, 2),
  ],
  queryTickers: [queryTickers()],
};
