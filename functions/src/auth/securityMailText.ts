import type { Language } from '../../../domain/reference/types';

type MailText = Record<Language, [subject: string, body: string]>;

export const SECURITY_MAIL_TEXT = {
  signed_in: {
    en: ['New sign-in', 'A device signed in to your account.'],
    ko: ['로그인 알림', '회원님의 계정에 새로 로그인한 기기가 있습니다.'],
  },
  session_revoked: {
    en: [
      'A device was signed out',
      'The device below was signed out remotely.',
    ],
    ko: ['기기 로그아웃 안내', '아래 기기가 원격으로 로그아웃되었습니다.'],
  },
  other_sessions_revoked: {
    en: [
      'Other devices were signed out',
      'Every device except the one below was signed out.',
    ],
    ko: [
      '다른 기기 로그아웃 안내',
      '아래 기기를 제외한 모든 기기가 로그아웃되었습니다.',
    ],
  },
  mfa_locked: {
    en: [
      'Too many wrong codes',
      'A wrong 2-step code was entered 5 times, so codes are blocked for 15 minutes.',
    ],
    ko: [
      '2단계 인증 5회 오류',
      '인증번호가 5회 잘못 입력되어 15분간 인증이 제한됩니다.',
    ],
  },
  mfa_enabled: {
    en: [
      '2-step verification is on',
      'An authenticator app was added to your account.',
    ],
    ko: ['2단계 인증 등록 완료', '계정에 인증 앱이 등록되었습니다.'],
  },
  mfa_replaced: {
    en: [
      'Your authenticator was replaced',
      'Your old authenticator and recovery codes no longer work. Other devices were signed out.',
    ],
    ko: [
      '인증 앱 변경 안내',
      '기존 인증 앱과 복구 코드는 더 이상 사용할 수 없습니다. 다른 기기는 모두 로그아웃되었습니다.',
    ],
  },
  mfa_reset: {
    en: [
      '2-step verification was reset',
      'Our support team reset your 2-step verification. Set it up again when you next sign in. Withdrawals are on hold for 24 hours.',
    ],
    ko: [
      '2단계 인증 초기화 안내',
      '고객센터에서 2단계 인증을 초기화했습니다. 다음 로그인 시 다시 등록해 주세요. 24시간 동안 출금이 제한됩니다.',
    ],
  },
  recovery_code_used: {
    en: [
      'A recovery code was used',
      'Your old authenticator no longer works and every device was signed out. Withdrawals are on hold for 24 hours.',
    ],
    ko: [
      '복구 코드 사용 안내',
      '기존 인증 앱이 해제되고 모든 기기에서 로그아웃되었습니다. 24시간 동안 출금이 제한됩니다.',
    ],
  },
  password_changed: {
    en: [
      'Your password was changed',
      'Other devices were signed out. Withdrawals are on hold for 24 hours after the change.',
    ],
    ko: [
      '비밀번호 변경 안내',
      '다른 기기는 모두 로그아웃되었습니다. 변경 후 24시간 동안 출금이 제한됩니다.',
    ],
  },
  biometric_unlock_enabled: {
    en: [
      'Biometric unlock is on',
      'Biometric unlock was turned on for one of your devices.',
    ],
    ko: [
      '생체 인증 설정 안내',
      '회원님의 기기에서 생체 인증 잠금 해제가 설정되었습니다.',
    ],
  },
  biometric_unlock_disabled: {
    en: [
      'Biometric unlock is off',
      'Biometric unlock was turned off for one of your devices.',
    ],
    ko: [
      '생체 인증 사용 중지 안내',
      '회원님의 기기에서 생체 인증 잠금 해제가 꺼졌습니다.',
    ],
  },
  bank_account_change_requested: {
    en: [
      'Bank account change requested',
      'We are reviewing a request to change your bank account.',
    ],
    ko: [
      '입출금 계좌 변경 신청 안내',
      '입출금 계좌 변경 신청을 심사하고 있습니다.',
    ],
  },
  bank_account_changed: {
    en: [
      'Your bank account was changed',
      'Your new bank account is verified. Withdrawals are on hold for 24 hours.',
    ],
    ko: [
      '입출금 계좌 변경 완료',
      '새 입출금 계좌가 등록되었습니다. 24시간 동안 출금이 제한됩니다.',
    ],
  },
  withdrawal_requested: {
    en: [
      'Withdrawal requested',
      'A withdrawal was requested from your account.',
    ],
    ko: ['출금 신청 안내', '회원님의 계정에서 출금이 신청되었습니다.'],
  },
  account_frozen: {
    en: [
      'Your account is frozen',
      'New orders and withdrawals are blocked and other devices were signed out. Contact support to unfreeze it.',
    ],
    ko: [
      '계정 동결 안내',
      '신규 주문과 출금이 차단되고 다른 기기는 모두 로그아웃되었습니다. 동결 해제는 고객센터로 문의해 주세요.',
    ],
  },
  account_unfrozen: {
    en: ['Your account is unfrozen', 'Our support team unfroze your account.'],
    ko: ['계정 동결 해제 안내', '고객센터에서 계정 동결을 해제했습니다.'],
  },
  account_recovered: {
    en: [
      'Your account was recovered',
      'Our support team restored your sign-in and signed out every device. Withdrawals are on hold for 24 hours.',
    ],
    ko: [
      '계정 복구 안내',
      '고객센터에서 로그인 정보를 복구하고 모든 기기에서 로그아웃했습니다. 24시간 동안 출금이 제한됩니다.',
    ],
  },
  deletion_requested: {
    en: [
      'Account deletion requested',
      'Our team will close your account. Until then, you can sign in and cancel the request.',
    ],
    ko: [
      '회원 탈퇴 신청 안내',
      '담당자 확인 후 탈퇴가 처리됩니다. 처리 전에는 로그인하여 신청을 취소할 수 있습니다.',
    ],
  },
  deletion_cancelled: {
    en: ['Account deletion cancelled', 'Your account stays open.'],
    ko: ['회원 탈퇴 신청 취소 안내', '계정을 계속 이용하실 수 있습니다.'],
  },
  account_closed: {
    en: [
      'Your account is closed',
      'We erased your settings, devices and league alias. Trade records stay in a restricted archive for 15 years, and identity records for 5.',
    ],
    ko: [
      '회원 탈퇴 완료',
      '설정, 기기 정보, 리그 닉네임을 삭제했습니다. 거래 기록은 15년, 본인 확인 기록은 5년간 분리 보관됩니다.',
    ],
  },
} satisfies Record<string, MailText>;

export const SECURITY_MAIL_LABELS = {
  en: {
    sender: 'Naru',
    time: 'Time',
    device: 'Device',
    warning:
      'If this was not you, contact support at once. You can also freeze your account in the app, under Account > Security.',
  },
  ko: {
    sender: '나루',
    time: '일시',
    device: '기기',
    warning:
      '본인이 요청하지 않았다면 즉시 고객센터로 문의해 주세요. 앱의 보안 메뉴에서 계정을 동결할 수도 있습니다.',
  },
} satisfies Record<Language, object>;
