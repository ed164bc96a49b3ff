export const notifications = {
  title: 'Notifications',
  unreadButton: 'Notifications, {{badgeText}} unread',
  unreadRow: 'Unread, {{label}}',
  today: 'Today',
  earlier: 'Earlier',
  markAllRead: 'Mark all as read',
  signInMessage: 'Sign in to hear about your fills, transfers and alerts.',
  empty: {
    title: 'Nothing yet',
    message: 'Fills, transfers, price alerts and league news will appear here.',
    action: 'Browse markets',
  },
  permission: {
    undetermined: {
      title: 'Hear it as it happens',
      text: 'Get a notification for fills, transfers and price alerts while Naru is running.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are off',
      text: 'Your phone blocks them for Naru. Everything still appears in the app’s list.',
      action: 'Open system settings',
    },
  },
  settings: {
    title: 'Notification settings',
    optional: 'On this device',
    fixed: 'When you’ve asked for it',
    note: 'Notifications arrive while Naru is running. Whatever happens while it’s closed, or is switched off here, waits in the app’s list for {{dayCount}} days.',
  },
  channels: {
    fills: {
      title: 'Order fills',
      description: 'The first and last fill',
    },
    transfers: { title: 'Transfers', description: 'Deposits and withdrawals' },
    league: { title: 'League', description: 'Your first and final rank' },
    priceAlerts: {
      title: 'Price alerts',
      description: 'The prices that you set',
    },
    account: {
      title: 'Account and support',
      description: 'Verification results and replies',
    },
  },
  events: {
    fill: {
      buy: '{{symbol}} buy filled',
      sell: '{{symbol}} sell filled',
      body: '{{qty, amount}} {{symbol}} at {{price}} KRW',
    },
    partialFill: {
      buy: '{{symbol}} buy partly filled',
      sell: '{{symbol}} sell partly filled',
      body: '{{qty, amount}} {{symbol}} so far, at {{price}} KRW',
    },
    transfer: {
      deposit: 'Deposit',
      withdrawal: 'Withdrawal',
      under_review: {
        title: '{{direction}} under review',
        body: 'We’re checking {{amount}} for your security.',
      },
      completed: { title: '{{direction}} completed', body: '{{amount}}' },
      rejected: {
        title: '{{direction}} rejected',
        body: '{{amount}} didn’t go through. Tap to see why.',
      },
    },
    firstRank: {
      title: 'You’re ranked in Season {{seasonNumber}}',
      body: 'You start at rank {{rank, amount}} of {{rankedCount, amount}}.',
    },
    finalRank: {
      title: 'Season {{seasonNumber}} has ended',
      body: 'You finished at rank {{rank, amount}} of {{rankedCount, amount}}.',
    },
    disqualification: 'Removed from Season {{seasonNumber}}',
    priceAlert: {
      title: '{{symbol}} price alert',
      above: '{{symbol}} rose to {{price, amount}} KRW.',
      below: '{{symbol}} fell to {{price, amount}} KRW.',
    },
    identity_result: {
      approved: {
        title: 'Identity verified',
        body: 'You can now deposit, trade and withdraw.',
      },
      rejected: {
        title: 'Identity not verified',
        body: 'Tap to see why, and try again.',
      },
    },
    bank_account_result: {
      approved: {
        title: 'Bank account changed',
        body: 'Withdrawals resume 24 hours after the change.',
      },
      rejected: {
        title: 'Bank account not changed',
        body: 'Tap to see why, and try again.',
      },
    },
    enquiryReply: 'Support has replied',
  },
  errors: {},
};
