export const kyc = {
  title: 'Verify identity',
  signInMessage: 'Sign in to verify your identity and start trading.',
  stepCounter: '{{stepNumber}} of {{stepCount}}',
  continue: 'Continue',
  prompt: {
    none: {
      title: 'Verify your identity first',
      message:
        'Deposits, trading and withdrawals open once we have checked your ID.',
      action: 'Verify identity',
    },
    pending: {
      title: 'Your identity is in review',
      message: 'This opens as soon as we approve it. We’ll let you know.',
      action: 'See status',
    },
    rejected: {
      title: 'We couldn’t verify you',
      message: 'See what to correct, then send your details again.',
      action: 'See the reason',
    },
  },
  intro: {
    heading: 'Verify once,\nthen trade in won',
    message:
      'Korean law requires us to confirm who you are. It takes about three minutes, and you must be 19 or older.',
    details: 'Your details',
    detailsHint: 'Name, birth date, phone and bank account',
    idHint: 'Resident card, driving licence or passport',
    selfieHint: 'So we can match you to your ID',
    privacy:
      'Photos are sent encrypted, without location data. Only Naru staff can see them.',
    start: 'Start verification',
  },
  details: {
    heading: 'Enter your details',
    message: 'They must match the ID you photograph next.',
    legalName: 'Legal name',
    birthDate: 'Date of birth',
    phone: 'Mobile number',
    bank: 'Bank',
    searchBanks: 'Search banks',
    accountNumber: 'Account number',
    accountHint:
      'Won moves only to and from this account, so it must be in your name.',
  },
  id_photo: {
    name: 'ID photo',
    heading: 'Photograph your ID',
    message: 'Use a resident card, driving licence or passport.',
    framing: 'Fit your ID inside the frame',
    tips: {
      frame: 'All four corners are in the frame',
      light: 'The text is sharp, with no glare',
      cover: 'The last six digits of the ID number are covered',
    },
  },
  selfie: {
    name: 'Selfie',
    heading: 'Take a selfie',
    message: 'We compare it with the photo on your ID.',
    framing: 'Fit your face inside the oval',
    tips: {
      frame: 'You are looking straight at the camera',
      light: 'Your face is evenly lit',
      cover: 'No hat, mask or sunglasses',
    },
  },
  photo: {
    take: 'Take photo',
    chooseFromGallery: 'Choose from gallery',
    retake: 'Retake',
    gallery: 'Gallery',
    shutter: 'Shutter',
    denied: 'Camera access is off, so choose a photo from your gallery.',
    unavailable:
      'The camera isn’t available, so choose a photo from your gallery.',
    openSettings: 'Settings',
  },
  review: {
    heading: 'Check and submit',
    message: 'You can’t change these while we review them.',
    edit: 'Edit',
    editItem: 'Edit {{name}}',
    uploading: 'Uploading {{percent}}%',
    uploadProgress: '{{name}} upload',
    uploaded: 'Uploaded',
    ready: 'Ready to send',
    submit: 'Submit for review',
  },
  status: {
    pending: {
      heading: 'We’re checking your identity',
      message:
        'We’ll notify you as soon as our team has reviewed it. You can leave this screen.',
      chip: 'In review',
    },
    approved: {
      heading: 'You’re verified',
      message: 'Deposits, trading and withdrawals are open.',
      chip: 'Approved',
    },
    rejected: {
      heading: 'We couldn’t verify you',
      message:
        'Correct the point below and send it again. We kept your details.',
      chip: 'Rejected',
    },
    submitted: 'Submitted',
    goToMarkets: 'Go to Markets',
    deposit: 'Deposit won',
    resubmit: 'Submit again',
    contactSupport: 'Contact support',
  },
  rejection: {
    note: 'Note from our team',
    id_unreadable:
      'We couldn’t read your ID. Photograph all of it in good light, without glare.',
    id_not_accepted:
      'We can’t accept this ID. Use a valid resident card, driving licence or passport.',
    selfie_mismatch:
      'We couldn’t match your selfie to your ID. Take a clear photo of your whole face.',
    details_mismatch: 'Your name or date of birth doesn’t match your ID.',
    bank_holder_mismatch:
      'The bank account isn’t in your name. Use an account of your own.',
    bank_account_not_found:
      'The bank has no such account. Check the bank and the account number.',
    other: 'Our team needs a correction.',
  },
  bank: {
    title: 'Bank account',
    signInMessage: 'Sign in to see the account you use for won.',
    verified: 'Verified',
    holder: 'Account holder',
    deposits: 'Deposits',
    depositsHint: 'Won sent from any other account is returned.',
    withdrawals: 'Withdrawals',
    withdrawalsHint: 'Won is paid only to this account.',
    hold: 'Your account changed, so withdrawals are on hold until {{holdEndsAt, deadline}}.',
    change: 'Change bank account',
    changeRequest: 'Change request',
    cancelRequest: 'Cancel request',
    cancelTitle: 'Cancel this change?',
    cancelMessage: 'Your current account stays in use.',
    confirmCancel: 'Cancel the change',
    keepRequest: 'Keep request',
    changeHeading: 'Enter your new account',
    changeMessage:
      'You keep using your current account until we approve the new one.',
    holdWarning:
      'Withdrawals are on hold for 24 hours after the change is approved.',
    confirmTitle: 'Confirm new account',
    requested: 'Change requested',
  },
  errors: {
    legal_name_required: 'Enter your name as it appears on your ID.',
    legal_name_invalid:
      'Enter your full name in Hangul or Latin letters, as on your ID.',
    birth_date_invalid: 'Choose your date of birth.',
    age_below_minimum: 'You must be 19 or older to use Naru.',
    phone_invalid: 'Enter a Korean mobile number.',
    bank_required: 'Choose your bank.',
    bank_account_invalid: 'Enter an account number of 10 to 14 digits.',
    bank_account_in_use:
      'This account is linked to another Naru account. Use a different one, or contact support.',
    bank_account_unchanged: 'This is already your bank account.',
    bank_account_change_pending:
      'Another change is in review. Cancel it or wait for the result.',
    kyc_already_pending: 'Your identity is already in review.',
    kyc_already_approved: 'Your identity is already verified.',
    photo_capture_failed: 'The photo wasn’t taken. Please try again.',
    photo_unreadable: 'We couldn’t open that photo. Choose another one.',
    photo_upload_limit:
      'You can upload 20 photos an hour. Try again {{retryAt, deadline}}.',
    photo_upload_failed:
      'A photo didn’t upload. Check your connection and try again.',
    photo_not_found: 'We didn’t receive the photo. Please add it again.',
    photo_empty: 'The photo file is empty. Please use another photo.',
    photo_too_large: 'The photo is larger than 10 MB. Please use another one.',
    photo_not_jpeg:
      'That file isn’t a photo we can read. Please use another one.',
  },
};
