import type { transfers as english } from '../en/transfers';

export const transfers: typeof english = {
  to: '받는 곳',
  from: '보낸 계좌',
  fee: '수수료',
  total: '총 출금',
  confirmations: '{{confirmed}}/{{required}} 컨펌',
  directions: { deposit: '입금', withdrawal: '출금' },
  states: {
    requested: '신청 완료',
    under_review: '심사 중',
    processing: '전송 중',
    completed: '완료',
    rejected: '반려',
    cancelled: '취소',
  },
  reviewReasons: {
    large_amount: '{{limit, amount}} KRW를 넘는 출금입니다.',
    daily_total: '24시간 출금 합계가 {{limit, amount}} KRW를 넘습니다.',
    new_address: '처음 출금하는 주소입니다.',
    recent_first_deposit: '첫 원화 입금 후 72시간 이내의 코인 출금입니다.',
    no_price: '아직 시세가 없는 코인입니다.',
  },
  rejectReasons: {
    unverified_bank_account:
      '인증된 계좌에서 보낸 금액이 아니어서 보낸 계좌로 반환합니다.',
    transaction_dropped:
      '네트워크에서 트랜잭션이 취소되어 입금되지 않았습니다.',
    review_rejected:
      '심사에서 반려되었습니다. 출금액과 수수료는 잔고로 돌려드렸습니다.',
    payout_failed:
      '전송에 실패했습니다. 출금액과 수수료는 잔고로 돌려드렸습니다.',
  },
  tag: {
    label: '데스티네이션 태그',
    depositWarning: '주소와 태그를 모두 입력해야 입금이 반영됩니다.',
    included: '주소에 데스티네이션 태그({{memo}})가 포함되어 있습니다.',
    omit: '태그가 필요 없는 주소입니다',
    omittedWarning:
      '거래소 주소는 대부분 태그가 필요합니다. 태그 없이 보내면 자산을 잃을 수 있습니다.',
  },
  memo: {
    label: '메모',
    depositWarning: '주소와 메모를 모두 입력해야 입금이 반영됩니다.',
    included: '받는 분이 지정된 주소여서 메모가 필요 없습니다.',
    omit: '메모가 필요 없는 주소입니다',
    omittedWarning:
      '거래소 주소는 대부분 메모가 필요합니다. 메모 없이 보내면 자산을 잃을 수 있습니다.',
  },
  deposit: {
    title: '{{symbol}} 입금',
    qrCode: '입금 주소 QR 코드',
    share: '주소 공유',
    networkWarning:
      '{{network}} 네트워크의 {{symbol}}만 보내 주세요. 그 밖의 자산은 잃을 수 있습니다.',
    confirmationRule_one: '{{count}} 컨펌 후 수수료 없이 입금됩니다.',
    confirmationRule_other: '{{count}} 컨펌 후 수수료 없이 입금됩니다.',
    sendFrom: '보내는 계좌 (인증 계좌)',
    sendTo: '입금 계좌',
    accountNumber: '계좌번호',
    depositCode: '받는 분 통장 표시 (선택)',
    bankRule: '은행 앱에서 이체하면 도착하는 대로 수수료 없이 입금됩니다.',
    bankWarning:
      '다른 계좌에서 보낸 원화는 입금되지 않고 보낸 계좌로 반환됩니다.',
    incoming: '입금 진행 중',
    recent: '최근 입금',
  },
  destination: {
    address: '주소',
    addressPlaceholder: '{{network}} 주소',
    memoPlaceholder: '받는 분이 알려준 그대로 입력',
    paste: '붙여넣기',
    clipboardEmpty: '붙여넣을 내용이 없습니다',
    ownerQuestion: '어디로 보내시나요?',
    ownWallet: '내 개인지갑',
    provider: '거래소',
    providerName: '거래소(사업자) 이름',
    recipientName: '받는 분 이름',
    travelRule: '트래블룰에 따라 받는 분 정보를 기록합니다.',
  },
  scan: {
    title: 'QR 코드 스캔',
    hint: '주소나 결제 요청의 QR 코드를 비춰 주세요.',
    openSettings: '설정 열기',
    denied: {
      title: '카메라 권한이 꺼져 있습니다',
      message: '설정에서 카메라를 허용하거나 주소를 붙여넣어 주세요.',
    },
    unavailable: {
      title: '카메라를 켤 수 없습니다',
      message: '주소를 붙여넣어 주세요.',
    },
  },
  withdrawal: {
    title: '{{symbol}} 출금',
    withdrawable: '지금 출금 가능',
    reviewAllowance: '심사 면제 잔여 한도',
    verifiedAccount: '내 인증 계좌',
    amount: '출금액',
    minimum: '최소 {{minWithdraw, amount}}',
    max: '최대',
    received: '받는 금액',
    exceedsBalance: '수수료를 더하면 사용 가능 잔고를 넘습니다.',
    balanceTooLow:
      '최소 출금액과 수수료를 더한 {{requiredAmount, amount}} {{symbol}} 이상이 필요합니다.',
    offline: '오프라인 상태입니다. 연결되면 출금할 수 있습니다.',
    lockedTitle: '{{countdown}} 후에 출금할 수 있습니다.',
    lockedMessage: '인증번호를 여러 번 잘못 입력했습니다.',
    holdReasons: {
      password_changed: '비밀번호가 변경되었습니다.',
      mfa_reset: '2단계 인증이 초기화되었습니다.',
      bank_account_changed: '입출금 계좌가 변경되었습니다.',
    },
    continue: '출금 신청',
    confirmTitle: '출금 확인',
    noMemo: '없음',
    reviewTitle: '심사 후 전송됩니다.',
    noReview: '심사 없이 전송됩니다.',
  },
  timeline: {
    confirming: '네트워크 확인',
    queued: '전송을 기다리고 있습니다. 아직 취소할 수 있습니다.',
    processing: {
      deposit: '컨펌이 끝나면 사용할 수 있습니다.',
      withdrawal: '전송이 시작되어 취소할 수 없습니다.',
    },
    refunded: '출금액과 수수료를 잔고로 돌려드렸습니다.',
    staffMessage: '담당자 안내: {{message}}',
  },
  detail: {
    title: '입출금 상세',
    value: '원화 환산',
    txHash: '거래 ID (TXID)',
    cancel: '출금 취소',
    cancelTitle: '출금을 취소할까요?',
    cancelMessage: '출금액과 수수료는 바로 잔고로 돌아갑니다.',
    confirmCancel: '출금 취소하기',
    keep: '그대로 두기',
    cancelled: '출금을 취소했습니다',
    notCancelled: '출금을 취소하지 못했습니다',
    saveAddress: '주소록에 저장',
  },
  list: {
    title: '입출금 내역',
    filters: { all: '전체', deposit: '입금', withdrawal: '출금' },
    emptyTitles: {
      all: '입출금 내역이 없습니다',
      deposit: '입금 내역이 없습니다',
      withdrawal: '출금 내역이 없습니다',
    },
    emptyMessage: '입출금 진행 상황을 단계별로 확인할 수 있습니다.',
  },
  addressBook: {
    title: '주소록',
    emptyTitle: '저장한 주소가 없습니다',
    noneForAsset: '저장한 {{symbol}} 주소가 없습니다',
    emptyMessage: '자주 쓰는 주소를 저장해 두면 바로 출금할 수 있습니다.',
    add: '주소 추가',
    chooseCoin: '코인 선택',
    formTitle: '{{symbol}} 주소 추가',
    label: '별칭',
    labelPlaceholder: '예: 하드웨어 지갑',
    save: '주소 저장',
    saved: '주소를 저장했습니다',
    withdrawTo: '{{label}} 주소로 출금',
    delete: '삭제',
    deleteEntry: '{{label}} 삭제',
    deleteTitle: '주소를 삭제할까요?',
    deleteMessage:
      '‘{{label}}’ 주소가 주소록에서 삭제됩니다. 지난 출금 내역은 그대로 남습니다.',
    confirmDelete: '주소 삭제',
  },
  errors: {
    deposit_instructions_unavailable:
      '지금은 입금 정보를 발급할 수 없습니다. 잠시 후 다시 시도해 주세요.',
    transfer_amount_too_precise:
      '{{symbol}} 금액은 소수점 {{decimals}}자리까지 입력할 수 있습니다.',
    withdrawal_below_minimum:
      '최소 출금액은 {{minWithdraw, amount}} {{symbol}}입니다.',
    withdrawal_on_hold:
      '자산 보호를 위해 {{retryAt, deadline}}부터 출금할 수 있습니다.',
    withdrawals_paused:
      '이 자산의 출금이 일시 중단되었습니다. 잠시 후 다시 시도해 주세요.',
    withdrawal_fee_changed:
      '수수료가 변경되었습니다({{fee, amount}} {{symbol}}). 창을 닫고 총액을 다시 확인해 주세요.',
    withdrawal_to_own_address: '내 나루 입금 주소로는 출금할 수 없습니다.',
    withdrawal_not_cancellable: '이 출금은 더 이상 취소할 수 없습니다.',
    provider_name_required: '거래소(사업자) 이름을 입력해 주세요.',
    recipient_name_required: '받는 분 이름을 입력해 주세요.',
    owner_name_too_long: '100자 이내로 입력해 주세요.',
    address_label_required: '별칭을 입력해 주세요.',
    address_label_too_long: '40자 이내로 입력해 주세요.',
    address_already_saved: '이미 주소록에 있는 주소입니다.',
    address_book_full:
      '주소는 {{limit}}개까지 저장할 수 있습니다. 하나를 삭제한 뒤 추가해 주세요.',
  },
};
