import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: '알림',
  unreadButton: '알림, 읽지 않음 {{badgeText}}개',
  unreadRow: '읽지 않음, {{label}}',
  today: '오늘',
  earlier: '이전 알림',
  markAllRead: '모두 읽음',
  signInMessage: '로그인하면 체결, 입출금, 가격 알림을 받을 수 있어요.',
  empty: {
    title: '아직 알림이 없어요',
    message: '체결, 입출금, 가격 알림과 리그 소식을 여기에 모아 드려요.',
    action: '거래소 둘러보기',
  },
  permission: {
    undetermined: {
      title: '중요한 소식을 바로 받아 보세요',
      text: '나루가 실행 중일 때 체결, 입출금, 가격 알림을 보내 드려요.',
      action: '알림 켜기',
    },
    denied: {
      title: '기기 알림이 꺼져 있어요',
      text: '알림이 꺼져 있어도 앱의 알림 목록에서는 모두 확인할 수 있어요.',
      action: '기기 설정 열기',
    },
  },
  settings: {
    title: '알림 설정',
    optional: '이 기기에서 받을 알림',
    fixed: '요청하면 받는 알림',
    note: '알림은 나루가 실행 중일 때 도착해요. 앱이 꺼져 있거나 알림을 꺼 둔 동안의 소식은 알림 목록에 {{dayCount}}일간 보관돼요.',
  },
  channels: {
    fills: { title: '체결 알림', description: '주문의 첫 체결과 전체 체결' },
    transfers: { title: '입출금 알림', description: '입금과 출금 처리 결과' },
    league: { title: '리그 알림', description: '첫 순위와 최종 순위' },
    priceAlerts: { title: '가격 알림', description: '직접 설정한 가격 도달' },
    account: { title: '계정·고객센터', description: '인증 결과와 문의 답변' },
  },
  events: {
    fill: {
      buy: '{{symbol}} 매수 체결',
      sell: '{{symbol}} 매도 체결',
      body: '{{qty, amount}} {{symbol}} · 체결가 {{price}}원',
    },
    partialFill: {
      buy: '{{symbol}} 매수 부분 체결',
      sell: '{{symbol}} 매도 부분 체결',
      body: '누적 {{qty, amount}} {{symbol}} · 체결가 {{price}}원',
    },
    transfer: {
      deposit: '입금',
      withdrawal: '출금',
      under_review: {
        title: '{{direction}} 심사 중',
        body: '안전을 위해 {{amount}} 건을 확인하고 있어요.',
      },
      completed: { title: '{{direction}} 완료', body: '{{amount}}' },
      rejected: {
        title: '{{direction}} 거절',
        body: '{{amount}} 건이 처리되지 않았어요. 사유를 확인해 주세요.',
      },
    },
    firstRank: {
      title: '시즌 {{seasonNumber}} 첫 순위가 나왔어요',
      body: '{{rankedCount, amount}}명 중 {{rank, amount}}위로 시작해요.',
    },
    finalRank: {
      title: '시즌 {{seasonNumber}} 종료',
      body: '{{rankedCount, amount}}명 중 최종 {{rank, amount}}위예요.',
    },
    disqualification: '시즌 {{seasonNumber}} 실격 안내',
    priceAlert: {
      title: '{{symbol}} 가격 알림',
      above: '{{symbol}} 가격이 {{price, amount}}원까지 올랐어요.',
      below: '{{symbol}} 가격이 {{price, amount}}원까지 내렸어요.',
    },
    identity_result: {
      approved: {
        title: '본인 인증 완료',
        body: '이제 입금, 거래, 출금을 할 수 있어요.',
      },
      rejected: {
        title: '본인 인증 반려',
        body: '사유를 확인하고 다시 신청해 주세요.',
      },
    },
    bank_account_result: {
      approved: {
        title: '계좌 변경 완료',
        body: '출금은 변경 24시간 후부터 할 수 있어요.',
      },
      rejected: {
        title: '계좌 변경 반려',
        body: '사유를 확인하고 다시 신청해 주세요.',
      },
    },
    enquiryReply: '문의에 답변이 등록됐어요',
  },
  errors: {},
};
