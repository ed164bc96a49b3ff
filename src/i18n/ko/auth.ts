import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: '나루',
  email: '이메일',
  password: '비밀번호',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  createAccount: '회원가입',
  browseMarkets: '시세 먼저 둘러보기',
  contactSupport: '고객센터 문의',
  continue: '계속',
  language: { name: '한국어', switch: '영어로 바꾸기' },
  welcome: {
    start: '시작하기',
    position: '{{pageCount}}쪽 중 {{page}}쪽',
    pages: {
      won: {
        title: '원화에서 코인으로\n건너가는 나루',
        message:
          '비트코인, 이더리움 등 다양한 코인을 내 계좌의 원화로 바로 사고팔아요.',
      },
      markets: {
        title: '실시간 시세,\n내가 정한 가격에',
        message:
          '차트와 보조지표로 흐름을 읽고, 주문 전에 수수료까지 정확히 확인해요.',
      },
      custody: {
        title: '콜드월렛 보관,\n24시간 모니터링',
        message:
          '코인은 콜드월렛에 보관하고, 출금할 때마다 2단계 인증을 거쳐요.',
      },
      league: {
        title: '시즌마다 열리는\n실전 투자 리그',
        message: '닉네임으로 참가해 상위 100명과 수익률을 겨뤄 보세요.',
      },
    },
  },
  signIn: {
    tagline: '원화로 사고파는 가상자산',
    forgotPassword: '비밀번호 찾기',
    codeTitle: '2단계 인증',
    useRecoveryCode: '복구 코드 사용',
  },
  signUp: {
    title: '나루 계정 만들기',
    message: '다음 단계에서 인증 앱을 등록해요.',
    confirmPassword: '비밀번호 확인',
  },
  strength: {
    label: '비밀번호 안전도',
    hint: '10자 이상',
    weak: '위험',
    fair: '보통',
    strong: '안전',
  },
  consent: {
    title: '회원가입 마치기',
    message: '계정을 만들려면 동의가 필요해요.',
    agree: '[필수] 개인정보 및 사진 수집·이용 동의',
    details: '수집 항목과 이용 목적',
    items: {
      personalData: {
        title: '개인정보',
        message:
          '계정 운영과 보호를 위해 이메일, 이름, 생년월일, 휴대폰 번호, 은행 계좌, 기기 정보를 수집해요.',
      },
      photos: {
        title: '사진',
        message:
          '본인 확인을 위한 신분증과 얼굴 사진, 문의에 첨부한 스크린샷을 수집해요.',
      },
      retention: {
        title: '보유 기간',
        message:
          '탈퇴할 때까지 보유해요. 탈퇴 후에는 본인 확인 기록을 {{identity}}년, 거래 기록을 {{trade}}년간 분리 보관해요.',
      },
      refusal: {
        title: '동의하지 않으면',
        message: '시세와 차트는 볼 수 있지만 계정은 만들 수 없어요.',
      },
    },
  },
  reset: {
    title: '비밀번호 재설정',
    message: '재설정 링크를 이메일로 보내 드려요.',
    hold: '비밀번호를 바꾸면 24시간 동안 출금이 제한돼요.',
    send: '재설정 링크 받기',
    sentTitle: '이메일을 확인해 주세요',
    sentMessage:
      '{{email}} 주소로 가입한 계정이 있다면 재설정 링크가 곧 도착해요.',
    backToSignIn: '로그인으로 돌아가기',
    sendAgain: '다른 주소로 받기',
  },
  code: {
    instruction: '인증 앱에 표시된 6자리 번호를 입력해 주세요',
    progress: '인증번호 6자리 중 {{digitCount}}자리 입력됨',
    paste: '붙여넣기',
    checking: '인증번호 확인 중',
    lockedTitle: '인증번호를 5회 잘못 입력했어요',
    lockedCountdown: '다시 시도까지 {{countdown}} 남음',
  },
  setup: {
    header: '2단계 인증',
    title: '인증 앱에 나루를 등록해 주세요',
    message:
      'Google OTP 같은 인증 앱으로 QR 코드를 스캔하거나 설정 키를 직접 입력해 주세요.',
    qrLabel: '설정 키 QR 코드',
    key: '설정 키',
    openApp: '인증 앱 열기',
    noApp:
      '설치된 인증 앱이 없어요. 앱을 설치하거나 다른 휴대폰으로 스캔해 주세요.',
    enterCode: '인증번호 6자리 입력',
    codeTitle: '인증 앱 등록 확인',
    codeMessage: '방금 등록한 항목의 인증번호를 입력해 주세요',
  },
  recoveryCodes: {
    header: '복구 코드',
    title: '복구 코드를 보관해 주세요',
    message:
      '인증 앱을 쓸 수 없을 때 코드마다 한 번씩 사용할 수 있어요. 이 화면은 다시 볼 수 없어요.',
    copy: '전체 복사',
    share: '내보내기',
    shareFailed: '내보내지 못했어요. 코드를 복사해 주세요.',
    saved: '안전한 곳에 보관했어요',
    notSaved: '코드를 보관한 뒤 체크해 주세요.',
  },
  recovery: {
    title: '복구 코드로 로그인',
    message: '2단계 인증을 등록할 때 보관한 코드 중 하나를 입력해 주세요.',
    field: '복구 코드',
    effects:
      '인증 앱을 새로 등록해야 해요. 모든 기기에서 로그아웃되고 24시간 동안 출금이 제한돼요.',
  },
  ready: {
    title: '가입을 마쳤어요',
    message: '한 단계만 더 하면 입금과 거래를 할 수 있어요.',
    accountStep: '계정 생성 완료',
    mfaStep: '2단계 인증 등록 완료',
    identityHint: '신분증과 계좌번호를 준비해 주세요',
    verify: '본인 인증하기',
    later: '나중에 하기',
  },
  lock: {
    title: '나루가 잠겨 있어요',
    message: '얼굴이나 지문으로 잠금을 해제해 주세요.',
    prompt: '나루 잠금 해제',
    unlock: '잠금 해제',
    usePassword: '비밀번호로 로그인',
  },
  signedOut: {
    requested: {
      title: '로그아웃했어요',
      message: '시세는 계속 볼 수 있어요.',
    },
    idle: {
      title: '30분 동안 사용하지 않아 로그아웃됐어요',
      message: '거래하려면 다시 로그인해 주세요.',
    },
    revoked: {
      title: '이 기기에서 로그아웃됐어요',
      message: '거래하려면 다시 로그인해 주세요.',
    },
    unlock_failed: {
      title: '잠금이 해제되지 않았어요',
      message: '비밀번호와 인증번호로 로그인해 주세요.',
    },
    deletion_requested: {
      title: '탈퇴를 신청했어요',
      message: '처리가 끝나면 이메일로 알려 드려요.',
    },
  },
  errors: {
    email_required: '이메일 주소를 입력해 주세요.',
    email_invalid: 'name@example.com 형식으로 입력해 주세요.',
    email_in_use: '이미 가입된 이메일이에요. 로그인해 주세요.',
    password_required: '비밀번호를 입력해 주세요.',
    password_too_short: '10자 이상 입력해 주세요.',
    password_too_long: '128자까지 입력할 수 있어요.',
    password_mismatch: '비밀번호가 서로 달라요.',
    consent_required: '계속하려면 동의해 주세요.',
    credentials_wrong: '이메일 또는 비밀번호가 맞지 않아요.',
    sign_in_throttled:
      '시도가 너무 많아 로그인이 잠겼어요. 잠시 후 다시 시도하거나 비밀번호를 재설정해 주세요.',
    account_disabled: '이용이 제한된 계정이에요. 고객센터에 문의해 주세요.',
    mfa_code_malformed: '6자리 인증번호가 아니에요.',
    mfa_code_wrong:
      '인증번호가 맞지 않아요. 남은 횟수 {{remainingAttemptCount}}회',
    mfa_code_expired: '만료된 번호예요. 새 번호를 입력해 주세요.',
    mfa_code_early: '아직 유효하지 않은 번호예요. 휴대폰 시간을 확인해 주세요.',
    mfa_code_used: '이미 사용한 번호예요. 다음 번호를 기다려 주세요.',
    mfa_locked:
      '인증번호를 5회 잘못 입력했어요. {{retryAt, deadline}}부터 다시 시도할 수 있어요.',
    mfa_not_enrolled: '2단계 인증이 초기화됐어요. 다시 로그인해 등록해 주세요.',
    mfa_already_enrolled:
      '2단계 인증이 이미 등록돼 있어요. 인증번호로 다시 로그인해 주세요.',
    mfa_replacement_not_started:
      '등록 대기 중인 설정 키가 아니에요. 처음부터 다시 진행해 주세요.',
    recovery_code_malformed: '복구 코드는 영문과 숫자 16자리예요.',
    recovery_code_wrong:
      '잘못됐거나 이미 사용한 코드예요. 남은 횟수 {{remainingAttemptCount}}회',
  },
};
