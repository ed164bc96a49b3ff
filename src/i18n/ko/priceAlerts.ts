import type { priceAlerts as english } from '../en/priceAlerts';

export const priceAlerts: typeof english = {
  browseMarkets: '거래소 둘러보기',
  conditions: {
    above: '{{price, amount}} KRW 이상',
    below: '{{price, amount}} KRW 이하',
  },
  create: '알림 등록',
  created: '알림을 등록했어요',
  createdMessages: {
    above:
      '{{symbol}} 가격이 {{price, amount}}원 이상이 되면 한 번 알려 드려요.',
    below:
      '{{symbol}} 가격이 {{price, amount}}원 이하가 되면 한 번 알려 드려요.',
  },
  delete: '알림 삭제: {{description}}',
  deleted: '알림을 삭제했어요',
  deleteFailed: '알림을 삭제하지 못했어요',
  distance: '현재가 대비 {{percent}}',
  emptyMessage:
    '코인 화면에서 종 모양 버튼을 누르면 원하는 가격에 알림을 받을 수 있어요.',
  emptyTitle: '등록한 알림이 없어요',
  lastPrice: '현재가 {{price}}',
  noLastPrice: '현재가 없음',
  prompts: {
    above: '{{symbol}} 가격이 여기까지 오르면 알림',
    atLastPrice: '현재가보다 높거나 낮게 입력해 주세요',
    below: '{{symbol}} 가격이 여기까지 내리면 알림',
    empty: '알림을 받을 가격을 입력해 주세요',
  },
  sections: { active: '대기 중', fired: '최근 도달' },
  sheetTitle: '{{symbol}} 가격 알림',
  showList: '알림 목록',
  signInMessage: '원하는 가격에 도달하면 알림을 보내 드려요.',
  title: '가격 알림',
  errors: {
    price_alert_already_reached:
      '방금 이 가격에 도달했어요. 다른 가격을 입력해 주세요.',
    price_alert_exists: '같은 가격의 알림이 이미 있어요.',
    price_alert_limit_reached:
      '알림은 {{limit}}개까지 등록할 수 있어요. 기존 알림을 삭제해 주세요.',
    price_alert_too_precise: '소수점 아래 8자리까지 입력할 수 있어요.',
  },
};
