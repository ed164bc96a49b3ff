/** Holds no rejection reason: that stays behind the sign-in. */
export const IDENTITY_RESULT_MAIL_TEXT = {
  approved: {
    en: {
      subject: '[Naru] You’re verified',
      text: 'We have verified your identity. Deposits, trading and withdrawals are now open in the Naru app.',
    },
    ko: {
      subject: '[나루] 본인 인증이 완료되었습니다',
      text: '본인 인증이 완료되었습니다. 이제 나루 앱에서 입금, 거래, 출금을 이용하실 수 있습니다.',
    },
  },
  rejected: {
    en: {
      subject: '[Naru] We couldn’t verify you',
      text: 'Open the Naru app to see what to correct, then send your details again.',
    },
    ko: {
      subject: '[나루] 본인 인증이 반려되었습니다',
      text: '나루 앱에서 반려 사유를 확인하신 후 다시 제출해 주세요.',
    },
  },
};
