export const priceAlerts = {
  browseMarkets: 'Browse markets',
  conditions: {
    above: 'Above {{price, amount}} KRW',
    below: 'Below {{price, amount}} KRW',
  },
  create: 'Set alert',
  created: 'Alert set',
  createdMessages: {
    above:
      'We’ll tell you once when {{symbol}} rises to {{price, amount}} KRW.',
    below:
      'We’ll tell you once when {{symbol}} falls to {{price, amount}} KRW.',
  },
  delete: 'Delete alert: {{description}}',
  deleted: 'Alert deleted',
  deleteFailed: 'The alert wasn’t deleted',
  distance: '{{percent}} from current price',
  emptyMessage:
    'Open a market and tap the bell. We’ll tell you when it trades at your price.',
  emptyTitle: 'No price alerts',
  lastPrice: 'Current price {{price}}',
  noLastPrice: 'No price yet',
  prompts: {
    above: 'Alert me when {{symbol}} rises to',
    atLastPrice: 'Choose a higher or lower price',
    below: 'Alert me when {{symbol}} falls to',
    empty: 'Enter a price to be alerted at',
  },
  sections: { active: 'Active', fired: 'Recently reached' },
  sheetTitle: '{{symbol}} price alert',
  showList: 'My alerts',
  signInMessage: 'Get notified when a coin hits your price.',
  title: 'Price alerts',
  errors: {
    price_alert_already_reached:
      'The market has just reached this price. Choose another.',
    price_alert_exists: 'You already have an alert at this price.',
    price_alert_limit_reached:
      'You can have {{limit}} active alerts. Delete one to add another.',
    price_alert_too_precise: 'Use at most 8 decimal places.',
  },
};
