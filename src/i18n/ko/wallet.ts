import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  totalValue: '총 보유자산',
  unrealised: '평가손익',
  realised: '실현손익',
  averageCost: '매수평균가 {{price}}',
  availableAmount: '사용 가능 {{amount}}',
  noPrice: '시세 없음',
  excludesUnpriced: '시세가 없는 {{symbols}} 제외',
  valueChart: '총 보유자산 추이',
  hideBalances: '잔고 숨기기',
  showBalances: '잔고 보이기',
  signInMessage: '보유자산과 손익, 입출금 내역을 확인할 수 있습니다.',
  emptyTitle: '보유한 자산이 없습니다',
  emptyMessage: '원화나 코인을 입금하고 거래를 시작해 보세요.',
  depositWon: '원화 입금하기',
  chooseDepositAsset: '입금할 자산',
  chooseWithdrawalAsset: '출금할 자산',
  searchAssets: '코인명, 심볼, 초성 검색',
  pendingTransfers_one: '진행 중인 입출금 {{count}}건',
  pendingTransfers_other: '진행 중인 입출금 {{count}}건',
  viewTransfers: '보기',
  shareFailed: '공유하지 못했습니다. 다시 시도해 주세요.',
  restrictedTitle: '입출금을 이용할 수 없습니다',
  contactSupport: '고객센터 문의',
  actions: {
    deposit: '입금',
    withdraw: '출금',
    profitLoss: '투자손익',
    history: '입출금 내역',
    trade: '거래',
  },
  profitLoss: {
    title: '투자손익',
    includesTransfers: '입출금 포함',
    noHistory: '보유자산은 1시간마다 기록됩니다',
    now: '현재',
    ranges: { day: '1일', week: '1주', month: '1개월', year: '1년' },
    allocation: '보유 비중',
    otherAssets: '기타',
    coinCost: '총 매수금액',
    coinValue: '총 평가금액',
    realised: '실현손익',
    realisedNote: '매도한 코인의 손익이며 수수료가 반영되어 있습니다.',
    nothingRealised:
      '이 기간에는 실현손익이 없습니다. 코인을 매도하면 여기에 표시됩니다.',
    periods: {
      today: '오늘',
      week: '7일',
      month: '30일',
      year: '올해',
      all: '전체',
    },
  },
  asset: {
    available: '사용 가능',
    locked: '거래·출금 대기',
    averageCost: '매수평균가',
    lastPrice: '현재가',
    lockedBy: '대기 내역',
    orderLock: {
      buy_one: '{{symbol}} 미체결 매수',
      buy_other: '{{symbol}} 미체결 매수 {{count}}건',
      sell_one: '{{symbol}} 미체결 매도',
      sell_other: '{{symbol}} 미체결 매도 {{count}}건',
    },
    withdrawalLock: '출금 대기',
    history: '거래내역',
    balanceAfter: '잔고 {{amount}}',
    tradeTerms: '{{price, amount}} KRW × {{qty}}',
    emptyTitle: '거래내역이 없습니다',
    emptyMessage: '{{symbol}} 체결과 입출금 내역이 여기에 표시됩니다.',
    events: {
      buy: '{{symbol}} 매수',
      sell: '{{symbol}} 매도',
      deposit: '입금',
      withdrawal: '출금',
      dust_forfeit: '소액 잔고 포기',
    },
  },
  statements: {
    title: '거래내역서',
    subtitle: '체결·입출금 내역 내보내기',
    fileTitle: '엑셀에서 열리는 CSV 파일',
    fileContents:
      '모든 체결과 입출금, 수수료, 실현손익과 자산별 기초·기말 잔고가 담깁니다.',
    period: '조회 기간',
    presets: {
      thisMonth: '이번 달',
      lastMonth: '지난달',
      thisYear: '올해',
      lastYear: '작년',
    },
    from: '시작일',
    to: '종료일',
    timeZoneNote: '한국 시간 기준이며 시작일과 종료일을 포함합니다.',
    export: 'CSV 내보내기',
    summary: '내역서 요약',
    trades: '체결 건수',
    transfers: '입출금 건수',
  },
  errors: {
    statement_period_inverted: '시작일이 종료일보다 늦습니다.',
    statement_too_large:
      '이 기간의 내역이 {{limit, amount}}건을 넘습니다. 기간을 줄여 주세요.',
    address_required: '받는 주소를 입력해 주세요.',
    address_malformed:
      '이 네트워크의 주소 형식이 아닙니다. 다시 붙여넣거나 스캔해 주세요.',
    address_has_whitespace:
      '주소에 공백이나 줄바꿈이 있습니다. 지우거나 다시 붙여넣어 주세요.',
    address_mixed_case:
      '대소문자를 섞어 쓸 수 없는 주소입니다. 첫 글자를 확인해 주세요.',
    address_checksum_mismatch:
      '틀리거나 빠진 글자가 있습니다. 다시 붙여넣거나 스캔해 주세요.',
    address_other_network:
      '다른 네트워크의 주소입니다. 이 주소로 보내면 자산을 잃게 됩니다.',
    address_testnet: '테스트넷 주소입니다. 메인넷 주소를 입력해 주세요.',
    address_type_unsupported:
      '출금할 수 없는 유형의 주소입니다. 일반 입금 주소를 입력해 주세요.',
    address_legacy_litecoin:
      '3으로 시작하면 비트코인 주소일 수 있습니다. M, L, ltc1로 시작하는 주소를 입력해 주세요.',
    address_hex_zilliqa:
      '0x가 아닌 zil1로 시작하는 질리카 주소를 입력해 주세요.',
    address_zero:
      '소유자가 없는 주소입니다. 이 주소로 보내면 자산을 잃게 됩니다.',
    memo_required: '메모(태그)를 입력하거나 필요 없음을 선택해 주세요.',
    memo_unsupported: '메모를 사용하지 않는 코인입니다.',
    memo_malformed: '메모에는 줄바꿈이나 탭을 넣을 수 없습니다.',
    memo_too_long: '메모는 영문·숫자 28자, 한글 9자까지 입력할 수 있습니다.',
    memo_conflict:
      '주소에 이미 메모(태그)가 포함되어 있습니다. 이 칸을 비워 주세요.',
    tag_invalid: '태그는 0부터 4294967295까지의 숫자만 입력할 수 있습니다.',
    uri_malformed: '주소나 결제 요청으로 인식할 수 없습니다.',
    uri_other_asset: '다른 코인의 결제 요청입니다.',
    uri_other_chain: '이더리움 메인넷이 아닌 다른 체인의 결제 요청입니다.',
    uri_contract_call:
      '컨트랙트 호출 요청입니다. 받는 분의 일반 주소를 입력해 주세요.',
    uri_feature_unsupported:
      '지원하지 않는 결제 요청입니다. 일반 온체인 주소를 입력해 주세요.',
    uri_amount_invalid: '결제 요청의 수량이 올바르지 않습니다.',
  },
};
