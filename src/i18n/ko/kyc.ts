import type { kyc as english } from '../en/kyc';

export const kyc: typeof english = {
  title: '본인 인증',
  signInMessage: '로그인 후 본인 인증을 마치면 거래를 시작할 수 있어요.',
  stepCounter: '{{stepNumber}}/{{stepCount}}',
  continue: '다음',
  prompt: {
    none: {
      title: '본인 인증이 필요해요',
      message: '본인 인증을 마치면 입출금과 거래를 이용할 수 있어요.',
      action: '본인 인증하기',
    },
    pending: {
      title: '본인 인증 심사 중이에요',
      message: '승인되면 바로 이용할 수 있어요. 결과는 알림으로 알려 드려요.',
      action: '진행 상태 보기',
    },
    rejected: {
      title: '본인 인증이 반려됐어요',
      message: '반려 사유를 확인한 뒤 다시 제출해 주세요.',
      action: '반려 사유 보기',
    },
  },
  intro: {
    heading: '한 번만 인증하면\n원화 거래가 시작돼요',
    message:
      '관련 법령에 따라 고객 확인이 필요해요. 약 3분이 걸리고, 만 19세 이상만 이용할 수 있어요.',
    details: '기본 정보',
    detailsHint: '이름, 생년월일, 휴대폰 번호, 계좌',
    idHint: '주민등록증, 운전면허증 또는 여권',
    selfieHint: '신분증 사진과 대조해요',
    privacy:
      '사진은 위치 정보 없이 암호화되어 전송되고, 나루 담당자만 볼 수 있어요.',
    start: '인증 시작하기',
  },
  details: {
    heading: '기본 정보를 입력해 주세요',
    message: '촬영할 신분증의 정보와 같아야 해요.',
    legalName: '이름',
    birthDate: '생년월일',
    phone: '휴대폰 번호',
    bank: '은행',
    searchBanks: '은행 검색',
    accountNumber: '계좌번호',
    accountHint: '원화 입출금에 사용할 본인 명의 계좌를 입력해 주세요.',
  },
  id_photo: {
    name: '신분증 사진',
    heading: '신분증을 촬영해 주세요',
    message: '주민등록증, 운전면허증 또는 여권을 준비해 주세요.',
    framing: '신분증을 테두리 안에 맞춰 주세요',
    tips: {
      frame: '네 모서리가 모두 보이게 찍어 주세요',
      light: '빛 반사 없이 글자가 선명해야 해요',
      cover: '주민등록번호 끝 6자리는 가려 주세요',
    },
  },
  selfie: {
    name: '얼굴 사진',
    heading: '얼굴을 촬영해 주세요',
    message: '신분증 사진과 같은 사람인지 확인해요.',
    framing: '얼굴을 타원 안에 맞춰 주세요',
    tips: {
      frame: '카메라를 정면으로 바라봐 주세요',
      light: '얼굴에 그림자가 지지 않게 해 주세요',
      cover: '모자, 마스크, 선글라스는 벗어 주세요',
    },
  },
  photo: {
    take: '촬영하기',
    chooseFromGallery: '앨범에서 선택',
    retake: '다시 촬영',
    gallery: '앨범',
    shutter: '촬영 버튼',
    denied: '카메라 권한이 꺼져 있어요. 앨범에서 사진을 선택해 주세요.',
    unavailable: '카메라를 사용할 수 없어요. 앨범에서 사진을 선택해 주세요.',
    openSettings: '설정',
  },
  review: {
    heading: '확인 후 제출해 주세요',
    message: '심사 중에는 내용을 수정할 수 없어요.',
    edit: '수정',
    editItem: '{{name}} 수정',
    uploading: '업로드 중 {{percent}}%',
    uploadProgress: '{{name}} 업로드',
    uploaded: '업로드 완료',
    ready: '제출 준비 완료',
    submit: '제출하기',
  },
  status: {
    pending: {
      heading: '심사가 진행 중이에요',
      message:
        '담당자 확인이 끝나면 알림으로 알려 드려요. 화면을 닫아도 심사는 계속돼요.',
      chip: '심사 중',
    },
    approved: {
      heading: '본인 인증이 완료됐어요',
      message: '이제 입출금과 거래를 이용할 수 있어요.',
      chip: '승인',
    },
    rejected: {
      heading: '본인 인증이 반려됐어요',
      message:
        '아래 내용을 보완해 다시 제출해 주세요. 입력한 정보는 그대로 남아 있어요.',
      chip: '반려',
    },
    submitted: '제출 일시',
    goToMarkets: '거래소로 이동',
    deposit: '원화 입금하기',
    resubmit: '다시 제출하기',
    contactSupport: '고객센터 문의',
  },
  rejection: {
    note: '담당자 안내',
    id_unreadable:
      '신분증을 식별할 수 없어요. 밝은 곳에서 빛 반사 없이 전체가 보이게 촬영해 주세요.',
    id_not_accepted:
      '사용할 수 없는 신분증이에요. 유효한 주민등록증, 운전면허증 또는 여권을 제출해 주세요.',
    selfie_mismatch:
      '얼굴 사진을 신분증과 대조할 수 없어요. 얼굴 전체가 선명하게 나오도록 촬영해 주세요.',
    details_mismatch: '이름 또는 생년월일이 신분증과 달라요.',
    bank_holder_mismatch:
      '본인 명의 계좌가 아니에요. 본인 명의 계좌를 입력해 주세요.',
    bank_account_not_found:
      '조회되지 않는 계좌예요. 은행과 계좌번호를 확인해 주세요.',
    other: '보완이 필요한 내용이 있어요.',
  },
  bank: {
    title: '입출금 계좌',
    signInMessage: '로그인하면 원화 입출금 계좌를 확인할 수 있어요.',
    verified: '인증 완료',
    holder: '예금주',
    deposits: '입금',
    depositsHint: '다른 계좌에서 보낸 원화는 반환돼요.',
    withdrawals: '출금',
    withdrawalsHint: '원화는 이 계좌로만 출금돼요.',
    hold: '계좌 변경으로 {{holdEndsAt, deadline}}까지 출금이 제한돼요.',
    change: '입출금 계좌 변경',
    changeRequest: '계좌 변경 신청',
    cancelRequest: '신청 취소',
    cancelTitle: '변경 신청을 취소할까요?',
    cancelMessage: '현재 계좌를 계속 사용해요.',
    confirmCancel: '변경 취소하기',
    keepRequest: '신청 유지',
    changeHeading: '새 계좌를 입력해 주세요',
    changeMessage: '승인 전까지는 현재 계좌를 계속 사용해요.',
    holdWarning: '변경이 승인되면 24시간 동안 출금이 제한돼요.',
    confirmTitle: '계좌 변경 확인',
    requested: '계좌 변경을 신청했어요',
  },
  errors: {
    legal_name_required: '신분증에 적힌 이름을 입력해 주세요.',
    legal_name_invalid: '신분증과 같은 한글 또는 영문 이름을 입력해 주세요.',
    birth_date_invalid: '생년월일을 선택해 주세요.',
    age_below_minimum: '만 19세 이상만 이용할 수 있어요.',
    phone_invalid: '휴대폰 번호를 확인해 주세요. 예: 010-1234-5678',
    bank_required: '은행을 선택해 주세요.',
    bank_account_invalid: '계좌번호 10~14자리를 입력해 주세요.',
    bank_account_in_use:
      '다른 나루 계정에 등록된 계좌예요. 다른 계좌를 입력하거나 고객센터로 문의해 주세요.',
    bank_account_unchanged: '현재 사용 중인 계좌예요.',
    bank_account_change_pending:
      '심사 중인 변경 신청이 있어요. 신청을 취소하거나 결과를 기다려 주세요.',
    kyc_already_pending: '이미 심사가 진행 중이에요.',
    kyc_already_approved: '이미 본인 인증이 완료됐어요.',
    photo_capture_failed: '촬영하지 못했어요. 다시 시도해 주세요.',
    photo_unreadable: '사진을 열 수 없어요. 다른 사진을 선택해 주세요.',
    photo_upload_limit:
      '사진은 1시간에 20장까지 올릴 수 있어요. {{retryAt, deadline}} 이후에 다시 시도해 주세요.',
    photo_upload_failed:
      '사진을 올리지 못했어요. 연결 상태를 확인하고 다시 시도해 주세요.',
    photo_not_found: '사진이 전송되지 않았어요. 다시 첨부해 주세요.',
    photo_empty: '빈 파일이에요. 다른 사진을 사용해 주세요.',
    photo_too_large: '10MB를 넘는 사진이에요. 다른 사진을 사용해 주세요.',
    photo_not_jpeg: '읽을 수 없는 파일이에요. 다른 사진을 사용해 주세요.',
  },
};
