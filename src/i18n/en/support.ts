export const support = {
  title: 'Support',
  hours: {
    team: 'Support team',
    centre: 'Offline centre',
    open: 'Open',
    closed: 'Closed',
    weekdays: 'Weekdays {{openTime}}–{{closeTime}}',
    opens: 'Opens {{opening}}',
    nextOpening: '{{weekday}} {{date}}, {{time}}',
    weekdayNames: {
      sun: 'Sun',
      mon: 'Mon',
      tue: 'Tue',
      wed: 'Wed',
      thu: 'Thu',
      fri: 'Fri',
      sat: 'Sat',
    },
    note: 'Korea time (KST). Closed on weekends and public holidays. Write to us at any time.',
    closedNotice:
      'Support is closed now. We read new enquiries from {{opening}} KST.',
  },
  contacts: {
    title: 'Contact us',
    email: 'Can’t sign in?',
    phone: 'Call us',
    address: 'Visit the offline centre',
  },
  categories: {
    account: 'Account',
    deposit: 'Deposit',
    withdrawal: 'Withdrawal',
    trading: 'Trading',
    other: 'Other',
  },
  states: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  enquiries: {
    title: 'Your enquiries',
    seeAll: 'See all',
    write: 'Write an enquiry',
    signInToWrite: 'Sign in to write an enquiry',
    emptyTitle: 'No enquiries',
    emptyMessage:
      'Ask us anything. Your questions and our replies are kept here.',
  },
  form: {
    title: 'New enquiry',
    category: 'Category',
    subject: 'Subject',
    body: 'Message',
    bodyPlaceholder:
      'What happened, and when? Add the coin and amount if it’s about money.',
    characterCount: '{{characterCount, amount}} / {{maxLength, amount}}',
    addScreenshot: 'Add a screenshot (optional)',
    screenshotAttached: 'Screenshot attached',
    removeScreenshot: 'Remove screenshot',
    uploadProgress: 'Screenshot upload',
    warning:
      'Never send your password, 2-step codes or recovery codes. We will never ask for them.',
    submit: 'Send enquiry',
  },
  detail: {
    title: 'Enquiry',
    received:
      'We’ve got your enquiry. Our reply will appear here and in your e-mail.',
    closedWithoutReply:
      'This enquiry was closed without a reply here. If you still need help, write to us again.',
    replyAuthor: 'Naru Support',
    askAgain: 'Ask another question',
  },
  questions: {
    title: 'Common questions',
    wonDeposit: {
      question: 'Where is my won deposit?',
      answer:
        'We credit won only from your verified bank account. A deposit from any other account is rejected and sent back. If yours came from the right account, send us the time and amount.',
    },
    coinDeposit: {
      question: 'How long does a coin deposit take?',
      answer:
        'It’s credited once the network has confirmed it enough times; your wallet shows the count. If you left out a required memo, send us the transaction ID.',
    },
    review: {
      question: 'Why is my withdrawal under review?',
      answer:
        'We check the first withdrawal to a new address, more than 10,000,000 KRW in 24 hours, and coins withdrawn within 72 hours of your first won deposit. You can cancel while it’s under review.',
    },
    openOrder: {
      question: 'Why hasn’t my order filled?',
      answer:
        'A limit order waits until someone trades at your price, and earlier orders at that price go first. Its funds stay locked until it fills or you cancel it.',
    },
    authenticator: {
      question: 'I lost my authenticator app',
      answer:
        'Sign in with one of your recovery codes and set up 2-step verification again. Without a code, e-mail us from your account’s address. Either way, withdrawals pause for 24 hours.',
    },
    custody: {
      question: 'How are my assets protected?',
      answer:
        'Customer coins are kept in cold wallets, the exchange is monitored around the clock, and all data is encrypted in transit. Every withdrawal needs your 2-step code.',
    },
    deletion: {
      question: 'How do I delete my data?',
      answer:
        'Cancel your open orders and withdraw your balances, then request deletion in Settings. That screen lists the records that we have to keep.',
    },
  },
  errors: {
    enquiry_subject_required: 'Enter a subject.',
    enquiry_subject_too_long: 'Keep the subject to 120 characters.',
    enquiry_body_required: 'Tell us how we can help.',
    enquiry_body_too_long: 'Keep the message to 5,000 characters.',
    enquiry_daily_limit:
      'You’ve sent 20 enquiries in a day. You can send another {{retryAt, deadline}}.',
  },
};
