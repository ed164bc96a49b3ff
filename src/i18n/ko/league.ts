import type { league as english } from '../en/league';

export const league: typeof english = {
  season: '시즌 {{number}}',
  otherSeasons: '다른 시즌',
  startsIn_one: '{{count}}일 후 시작',
  startsIn_other: '{{count}}일 후 시작',
  daysLeft_one: '{{count}}일 남음',
  daysLeft_other: '{{count}}일 남음',
  lastDay: '마지막 날',
  ended: '종료',
  invitation: {
    upcoming: '시즌 첫날 0시(한국 시간)부터 참가할 수 있어요.',
    active: '평소처럼 거래하면서 수익률을 겨뤄 보세요. 참가비는 없어요.',
    ended: '종료된 시즌이라 참가할 수 없어요.',
  },
  join: '리그 참가하기',
  signInToJoin: '로그인하고 참가하기',
  verifyToJoin: '본인 인증하고 참가하기',
  verificationPending: '인증 심사 현황 보기',
  joinForm: {
    title: '시즌 {{number}} 참가',
    message: '닉네임과 수익률만 공개돼요. 닉네임은 시즌 중에 바꿀 수 없어요.',
    alias: '닉네임',
    aliasHint: '한글, 영문, 숫자, 밑줄(_) 3~16자',
    submit: '참가하기',
    joined: '{{alias}} 님, 참가가 완료됐어요',
  },
  yourRank: '내 순위',
  finalRank: '최종 순위',
  yourReturn: '내 수익률',
  rankSuffix: '위 / {{rankedCount, amount}}명',
  pending: '집계 대기',
  unranked: '순위 제외',
  top: 'TOP {{size}}',
  nextUpdate: '다음 집계 {{time}}',
  finalRanks: '순위 확정',
  finalising: '최종 순위 집계 중',
  rank: '{{rank}}위',
  rankPending: '순위 집계 대기',
  you: '나',
  toppedUp: '초과 입금',
  closedAccount: '탈퇴한 회원',
  notices: {
    pending: '순위는 다음 정시 집계 후에 표시돼요.',
    toppedUp:
      '순입금액이 시작 자산을 넘어 초과 입금으로 표시됐어요. 운영팀이 검토할 예정이에요.',
    disqualified:
      '초과 입금 규정에 따라 실격 처리됐어요. 보유 자산에는 영향이 없어요.',
  },
  noSeason: {
    title: '진행 중인 시즌이 없어요',
    message: '다음 시즌 일정이 정해지면 여기에서 알려 드릴게요.',
  },
  noRanks: {
    upcoming: {
      title: '아직 시작 전이에요',
      message: '시즌이 시작되면 순위가 공개돼요. 첫날부터 참가해 보세요.',
    },
    active: {
      title: '아직 순위가 없어요',
      message: '새 참가자는 다음 정시 집계 후에 표시돼요.',
    },
    ended: {
      title: '순위 기록이 없어요',
      message: '이 시즌에는 순위에 오른 참가자가 없었어요.',
    },
  },
  figures: {
    title: '내 수익률 계산 내역',
    currentValue: '현재 자산',
    startValue: '− 시작 자산',
    netDeposits: '− 순입금액',
    profit: '= 손익',
    return: '손익 ÷ 시작 자산',
    joinedAt: '참가 일시',
    valuedAt: '집계 기준',
    privacy: '금액은 다른 참가자에게 공개되지 않아요.',
  },
  rulesTitle: '리그 규정',
  readRules: '리그 규정 보기',
  formula: {
    title: '수익률이 높은 순서로 순위를 매겨요',
    numerator: '현재 자산 − 시작 자산 − 순입금액',
    denominator: '시작 자산',
    spoken:
      '수익률이 높은 순서로 순위를 매겨요. 수익률은 현재 자산에서 시작 자산과 순입금액을 뺀 뒤 시작 자산으로 나눈 값이에요.',
  },
  rules: {
    joining: {
      title: '시즌 중 언제든 참가',
      text: '본인 인증을 마친 회원은 시즌마다 한 번, 중복되지 않는 닉네임으로 참가할 수 있어요.',
    },
    value: {
      title: '보유 자산 전체로 평가',
      text: '원화와 현재가로 평가한 코인을 합산하고, 주문이나 출금에 묶인 자산도 포함해요. 참가 시점의 평가액이 시작 자산이에요.',
    },
    transfers: {
      title: '입출금은 손익에서 제외',
      text: '순입금액은 참가 후 완료된 입금에서 출금을 뺀 금액이에요. 코인은 입출금이 완료된 시점의 시세로 계산해요.',
    },
    empty: {
      title: '잔고가 없어도 참가 가능',
      text: '잔고가 없으면 수익률 0%로 집계되고, 첫 입금액이 시작 자산이 돼요.',
    },
    ranks: {
      title: '매시 정각에 순위 집계',
      text: '수익률이 같으면 먼저 참가한 회원이 앞서요. 시즌 종료 시점의 집계가 최종 순위예요.',
    },
    topUp: {
      title: '초과 입금은 검토 대상',
      text: '소액으로 참가한 뒤 크게 입금하면 수익률이 부풀려져요. 순입금액이 한 번이라도 시작 자산을 넘으면 초과 입금으로 표시되고, 시즌 종료 후에도 실격될 수 있어요.',
    },
    privacy: {
      title: '금액은 비공개',
      text: '순위표에는 닉네임과 수익률만 표시되고, 이름과 잔고는 공개되지 않아요.',
    },
  },
  errors: {
    alias_length: '3~16자로 입력해 주세요.',
    alias_characters: '공백 없이 한글, 영문, 숫자, 밑줄(_)만 쓸 수 있어요.',
    alias_taken: '이번 시즌에 이미 사용 중인 닉네임이에요.',
    league_already_joined: '이미 이번 시즌에 참가했어요.',
    season_not_active: '시즌이 진행 중일 때만 참가할 수 있어요.',
  },
};
