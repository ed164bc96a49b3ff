export const transfers = {
  to: 'To',
  from: 'From',
  fee: 'Fee',
  total: 'Total',
  confirmations: '{{confirmed}} of {{required}} confirmations',
  directions: { deposit: 'Deposit', withdrawal: 'Withdrawal' },
  states: {
    requested: 'Requested',
    under_review: 'Under review',
    processing: 'Sending',
    completed: 'Completed',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
  reviewReasons: {
    large_amount: 'We check withdrawals above {{limit, amount}} KRW.',
    daily_total: 'Your 24-hour total is above {{limit, amount}} KRW.',
    new_address: 'We check the first withdrawal to a new address.',
    recent_first_deposit:
      'We check coin withdrawals for 72 hours after your first won deposit.',
    no_price: 'This coin has no market price yet.',
  },
  rejectReasons: {
    unverified_bank_account:
      'It didn’t come from your verified account, so we return it to the sender.',
    transaction_dropped:
      'The network dropped this transaction, so nothing arrived.',
    review_rejected:
      'It didn’t pass our review. The amount and fee are back in your balance.',
    payout_failed:
      'We couldn’t send it. The amount and fee are back in your balance.',
  },
  tag: {
    label: 'Destination tag',
    depositWarning:
      'Enter both the address and the tag, or the deposit can’t be credited to you.',
    included: 'This address includes destination tag {{memo}}.',
    omit: 'The recipient needs no tag',
    omittedWarning:
      'Exchanges nearly always need a tag. Without one, the coins may be lost.',
  },
  memo: {
    label: 'Memo',
    depositWarning:
      'Enter both the address and the memo, or the deposit can’t be credited to you.',
    included: 'This address names the recipient, so it needs no memo.',
    omit: 'The recipient needs no memo',
    omittedWarning:
      'Exchanges nearly always need a memo. Without one, the coins may be lost.',
  },
  deposit: {
    title: 'Deposit {{symbol}}',
    qrCode: 'QR code of your deposit address',
    share: 'Share address',
    networkWarning:
      'Send only {{symbol}} on the {{network}} network. Anything else may be lost.',
    confirmationRule_one: 'Credited after {{count}} confirmation, with no fee.',
    confirmationRule_other:
      'Credited after {{count}} confirmations, with no fee.',
    sendFrom: 'Send from your verified account',
    sendTo: 'Send to',
    accountNumber: 'Account number',
    depositCode: 'Transfer memo (optional)',
    bankRule:
      'Transfer any amount in your bank’s app. It’s credited when it arrives, with no fee.',
    bankWarning:
      'Won from any other account isn’t credited, and goes back to the sender.',
    incoming: 'On its way',
    recent: 'Recent deposits',
  },
  destination: {
    address: 'Address',
    addressPlaceholder: '{{network}} address',
    memoPlaceholder: 'As the recipient gave it',
    paste: 'Paste',
    clipboardEmpty: 'There’s nothing to paste',
    ownerQuestion: 'Where is it going?',
    ownWallet: 'My own wallet',
    provider: 'An exchange',
    providerName: 'Exchange or provider',
    recipientName: 'Recipient’s name',
    travelRule: 'The travel rule requires us to record the recipient.',
  },
  scan: {
    title: 'Scan QR code',
    hint: 'Point the camera at an address or a payment request.',
    openSettings: 'Open settings',
    denied: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings, or paste the address instead.',
    },
    unavailable: {
      title: 'The camera didn’t start',
      message: 'Paste the address instead.',
    },
  },
  withdrawal: {
    title: 'Withdraw {{symbol}}',
    withdrawable: 'Withdrawable now',
    reviewAllowance: 'Review-free (24h)',
    verifiedAccount: 'Your verified account',
    amount: 'Amount',
    minimum: 'Minimum {{minWithdraw, amount}}',
    received: 'Amount received',
    exceedsBalance: 'With the fee, that’s more than your available balance.',
    balanceTooLow:
      'You need {{requiredAmount, amount}} {{symbol}} available: the minimum plus the fee.',
    offline: 'You’re offline. You can withdraw when you reconnect.',
    lockedTitle: 'Withdrawals are locked for {{countdown}}.',
    lockedMessage: 'Too many wrong codes were entered.',
    holdReasons: {
      password_changed: 'Your password was changed.',
      mfa_reset: 'Your 2-step verification was reset.',
      bank_account_changed: 'Your bank account was changed.',
    },
    continue: 'Continue',
    confirmTitle: 'Confirm withdrawal',
    noMemo: 'None',
    reviewTitle: 'Reviewed before sending.',
    noReview: 'No review needed.',
  },
  timeline: {
    confirming: 'Confirming',
    queued: 'Waiting to be sent. You can still cancel.',
    processing: {
      deposit: 'You can use it once the network has confirmed it.',
      withdrawal: 'On its way. It can no longer be cancelled.',
    },
    refunded: 'The amount and fee are back in your balance.',
    staffMessage: 'From our team: {{message}}',
  },
  detail: {
    title: 'Transfer',
    value: 'Value',
    txHash: 'Transaction ID',
    cancel: 'Cancel withdrawal',
    cancelTitle: 'Cancel this withdrawal?',
    cancelMessage: 'The amount and fee go straight back to your balance.',
    confirmCancel: 'Yes, cancel it',
    keep: 'Keep it',
    cancelled: 'Withdrawal cancelled',
    notCancelled: 'We couldn’t cancel it',
    saveAddress: 'Save to address book',
  },
  list: {
    title: 'Transfers',
    filters: { all: 'All', deposit: 'Deposits', withdrawal: 'Withdrawals' },
    emptyTitles: {
      all: 'No transfers yet',
      deposit: 'No deposits yet',
      withdrawal: 'No withdrawals yet',
    },
    emptyMessage: 'Follow each deposit and withdrawal here, step by step.',
  },
  addressBook: {
    title: 'Address book',
    emptyTitle: 'No saved addresses',
    noneForAsset: 'No saved {{symbol}} addresses',
    emptyMessage: 'Save an address once, and never paste it again.',
    add: 'Add address',
    chooseCoin: 'Which coin?',
    formTitle: 'New {{symbol}} address',
    label: 'Name',
    labelPlaceholder: 'Such as “Hardware wallet”',
    save: 'Save address',
    saved: 'Address saved',
    withdrawTo: 'Withdraw to {{label}}',
    delete: 'Delete',
    deleteEntry: 'Delete {{label}}',
    deleteTitle: 'Delete this address?',
    deleteMessage:
      '“{{label}}” leaves your address book. Past withdrawals stay in your history.',
    confirmDelete: 'Delete address',
  },
  errors: {
    deposit_instructions_unavailable:
      'Deposit details aren’t available right now. Please try again later.',
    transfer_amount_too_precise:
      '{{symbol}} amounts can have {{decimals}} decimal places at most.',
    withdrawal_below_minimum:
      'The minimum withdrawal is {{minWithdraw, amount}} {{symbol}}.',
    withdrawal_on_hold:
      'For your safety, withdrawals resume {{retryAt, deadline}}.',
    withdrawals_paused:
      'Withdrawals of this asset are paused. Please try again later.',
    withdrawal_fee_changed:
      'The fee is now {{fee, amount}} {{symbol}}. Close this and check the new total.',
    withdrawal_to_own_address:
      'That’s your own Naru deposit address. Enter the recipient’s.',
    withdrawal_not_cancellable: 'This withdrawal can no longer be cancelled.',
    provider_name_required: 'Enter the exchange or provider.',
    recipient_name_required: 'Enter the recipient’s name.',
    owner_name_too_long: 'Use 100 characters or fewer.',
    address_label_required: 'Give this address a name.',
    address_label_too_long: 'Use 40 characters or fewer.',
    address_already_saved: 'This address is already in your address book.',
    address_book_full:
      'Your address book holds {{limit}} addresses. Delete one to add another.',
  },
};
