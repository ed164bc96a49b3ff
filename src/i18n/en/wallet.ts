export const wallet = {
  totalValue: 'Total value',
  unrealised: 'Unrealised',
  realised: 'Realised',
  averageCost: 'Avg. {{price}}',
  availableAmount: '{{amount}} available',
  noPrice: 'No price yet',
  excludesUnpriced: 'Leaves out {{symbols}}: no price yet',
  valueChart: 'Chart of your total value',
  hideBalances: 'Hide balances',
  showBalances: 'Show balances',
  signInMessage: 'Your balances, profit and loss, and transfers appear here.',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Deposit won or coins to start trading.',
  depositWon: 'Deposit won',
  chooseDepositAsset: 'What to deposit',
  chooseWithdrawalAsset: 'What to withdraw',
  searchAssets: 'Search name or symbol',
  pendingTransfers_one: '{{count}} transfer in progress',
  pendingTransfers_other: '{{count}} transfers in progress',
  viewTransfers: 'View',
  shareFailed: 'Sharing didn’t work. Please try again.',
  restrictedTitle: 'Transfers are unavailable',
  contactSupport: 'Contact support',
  actions: {
    deposit: 'Deposit',
    withdraw: 'Withdraw',
    profitLoss: 'P/L',
    history: 'History',
    trade: 'Trade',
  },
  profitLoss: {
    title: 'Profit and loss',
    includesTransfers: 'including transfers',
    noHistory: 'Your value is recorded every hour',
    now: 'Now',
    ranges: { day: '1D', week: '1W', month: '1M', year: '1Y' },
    allocation: 'Allocation',
    otherAssets: 'Other',
    coinCost: 'Cost of coins',
    coinValue: 'Value of coins',
    realised: 'Realised P/L',
    realisedNote: 'From the coins you sold, after fees.',
    nothingRealised:
      'Nothing realised in this period. A gain or loss appears here when you sell.',
    periods: {
      today: 'Today',
      week: '7D',
      month: '30D',
      year: 'YTD',
      all: 'All',
    },
  },
  asset: {
    available: 'Available',
    locked: 'Locked',
    averageCost: 'Average cost',
    lastPrice: 'Last price',
    lockedBy: 'Locked by',
    orderLock: {
      buy_one: '{{symbol}} buy order',
      buy_other: '{{count}} {{symbol}} buy orders',
      sell_one: '{{symbol}} sell order',
      sell_other: '{{count}} {{symbol}} sell orders',
    },
    withdrawalLock: 'Pending withdrawal',
    history: 'History',
    balanceAfter: 'Balance {{amount}}',
    tradeTerms: '{{qty}} at {{price, amount}} KRW',
    emptyTitle: 'No history yet',
    emptyMessage: 'Your {{symbol}} trades and transfers will appear here.',
    events: {
      buy: 'Buy {{symbol}}',
      sell: 'Sell {{symbol}}',
      deposit: 'Deposit',
      withdrawal: 'Withdrawal',
      dust_forfeit: 'Small balance given up',
    },
  },
  statements: {
    title: 'Statements',
    subtitle: 'Export trades and transfers',
    fileTitle: 'A CSV file for Excel',
    fileContents:
      'Every trade, deposit and withdrawal with its fee and realised P/L, then the opening and closing balance of each asset.',
    period: 'Period',
    presets: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
      lastYear: 'Last year',
    },
    timeZoneNote: 'Days follow Korea time, and both dates are included.',
    export: 'Export CSV',
    summary: 'In this statement',
    trades: 'Trades',
    transfers: 'Deposits and withdrawals',
  },
  errors: {
    statement_period_inverted: 'The start date is after the end date.',
    statement_too_large:
      'This period has more than {{limit, amount}} trades and transfers. Choose a shorter one.',
    address_required: 'Enter the recipient’s address.',
    address_malformed:
      'This isn’t a complete address on this network. Paste or scan it again.',
    address_has_whitespace:
      'An address has no spaces or line breaks. Remove them, or paste it again.',
    address_mixed_case:
      'This kind of address can’t mix upper and lower case. Check its first letter.',
    address_checksum_mismatch:
      'A character is wrong or missing. Paste or scan the address again.',
    address_other_network:
      'This address belongs to another network. Coins sent to it would be lost.',
    address_testnet: 'This is a test network address. Use a mainnet address.',
    address_type_unsupported:
      'We can’t send to this type of address. Ask for a standard receiving address.',
    address_legacy_litecoin:
      'An address starting with 3 may be Bitcoin’s. Use one starting with M, L or ltc1.',
    address_hex_zilliqa:
      'Use the Zilliqa address that starts with zil1, not 0x.',
    address_zero: 'Nobody owns this address. Coins sent to it would be lost.',
    memo_required: 'Enter the memo or tag, or confirm that none is needed.',
    memo_unsupported: 'This coin doesn’t use a memo.',
    memo_malformed: 'A memo can’t contain line breaks or tabs.',
    memo_too_long:
      'A memo holds up to 28 letters and digits, or 9 Hangul characters.',
    memo_conflict:
      'This address already includes a memo or tag. Clear this field.',
    tag_invalid:
      'A tag is a whole number from 0 to 4294967295, in digits only.',
    uri_malformed:
      'This isn’t an address or a payment request that we can read.',
    uri_other_asset: 'This payment request is for another coin.',
    uri_other_chain:
      'This payment request is for another chain, not Ethereum mainnet.',
    uri_contract_call:
      'This request calls a contract. Ask for the recipient’s plain address.',
    uri_feature_unsupported:
      'We can’t pay this kind of request. Ask for a plain on-chain address.',
    uri_amount_invalid: 'The amount in this payment request isn’t valid.',
  },
};
