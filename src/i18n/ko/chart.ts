import type { chart as english } from '../en/chart';

export const chart: typeof english = {
  axisPatterns: {
    year: 'yyyy년',
    month: 'M월',
    day: 'M월 d일',
    minute: 'HH:mm',
  },
  change: '등락률',
  emptyMessage: '첫 거래가 체결되면 차트가 표시돼요.',
  emptyTitle: '아직 차트가 없어요',
  indicators: {
    ma: 'MA',
    ema: 'EMA',
    bollinger: '볼린저',
    rsi: 'RSI',
    macd: 'MACD',
  },
  intervalNames: {
    '1m': '1분봉',
    '15m': '15분봉',
    '1h': '1시간봉',
    '1d': '일봉',
    '1w': '주봉',
  },
  intervals: {
    '1m': '1분',
    '15m': '15분',
    '1h': '1시간',
    '1d': '일',
    '1w': '주',
  },
  levels: {
    averageCost: '매수평균가',
    buy: '매수',
    sell: '매도',
    stop: '감시',
  },
  partialFailure: '차트 일부를 불러오지 못했어요.',
  prices: { open: '시가', high: '고가', low: '저가', close: '종가' },
  returnToLive: '현재로 이동',
  showType: { candles: '캔들 차트 보기', line: '라인 차트 보기' },
  stale: '차트 갱신 중단',
  summary:
    '{{symbol}} {{interval}} 차트, {{startTime}}부터 {{endTime}}까지. 종가 {{close}}원, 등락률 {{change}}. 고가 {{high}}, 저가 {{low}}.',
  volume: '거래량',
  errors: {},
};
