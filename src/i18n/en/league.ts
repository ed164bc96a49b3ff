export const league = {
  season: 'Season {{number}}',
  otherSeasons: 'Other seasons',
  startsIn_one: 'Starts in {{count}} day',
  startsIn_other: 'Starts in {{count}} days',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  lastDay: 'Last day',
  ended: 'Ended',
  invitation: {
    upcoming: 'Joining opens on the first day, at midnight Korea time.',
    active:
      'Trade as you always do, and see how your return compares. It’s free.',
    ended: 'This season is over, so joining is closed.',
  },
  join: 'Join the league',
  signInToJoin: 'Sign in to join',
  verifyToJoin: 'Verify identity to join',
  verificationPending: 'Check your verification',
  joinForm: {
    title: 'Join Season {{number}}',
    message:
      'Others see only your alias and return. You keep the alias all season.',
    alias: 'Alias',
    aliasHint: '3–16 Hangul or Latin letters, digits or _',
    submit: 'Join',
    joined: 'You’re in, {{alias}}',
  },
  yourRank: 'Your rank',
  finalRank: 'Final rank',
  yourReturn: 'Your return',
  rankSuffix: ' of {{rankedCount, amount}}',
  pending: 'Pending',
  unranked: 'Unranked',
  top: 'Top {{size}}',
  nextUpdate: 'Next update {{time}}',
  finalRanks: 'Final ranks',
  finalising: 'Working out final ranks',
  rank: 'Rank {{rank}}',
  rankPending: 'Rank pending',
  you: 'You',
  toppedUp: 'Topped up',
  closedAccount: 'Closed account',
  notices: {
    pending: 'Your rank is pending until the next hourly update.',
    toppedUp:
      'Your net deposits went above your start value, so your entry is marked as topped up and will be reviewed.',
    disqualified:
      'Your entry was disqualified under the top-up rule. Your funds are not affected.',
  },
  noSeason: {
    title: 'No season right now',
    message: 'The next season will appear here as soon as it’s scheduled.',
  },
  noRanks: {
    upcoming: {
      title: 'Not started yet',
      message:
        'The leaderboard opens with the season. Come back on the first day to join.',
    },
    active: {
      title: 'No ranks yet',
      message: 'New entries appear here at the next hourly update.',
    },
    ended: {
      title: 'No ranked entries',
      message: 'Nobody was ranked in this season.',
    },
  },
  figures: {
    title: 'How your return adds up',
    currentValue: 'Current value',
    startValue: '− Start value',
    netDeposits: '− Net deposits',
    profit: '= Profit or loss',
    return: 'Profit ÷ start value',
    joinedAt: 'Joined',
    valuedAt: 'Last updated',
    privacy: 'Other traders never see these amounts.',
  },
  rulesTitle: 'League rules',
  readRules: 'Read the rules',
  formula: {
    title: 'The highest return wins',
    numerator: 'Current value −\u00A0Start\u00A0value −\u00A0Net\u00A0deposits',
    denominator: 'Start value',
    spoken:
      'The highest return wins. Return is current value, minus start value, minus net deposits, all divided by start value.',
  },
  rules: {
    joining: {
      title: 'Join while a season runs',
      text: 'Any verified trader can enter once a season, under an alias that nobody else has.',
    },
    value: {
      title: 'Everything you hold counts',
      text: 'Your value is your won plus your coins at the last price, locked funds included. Your start value is that figure when you join.',
    },
    transfers: {
      title: 'Transfers are not profit',
      text: 'Net deposits are completed deposits less completed withdrawals since you joined. Coins count at their price when the transfer completed.',
    },
    empty: {
      title: 'You can join with nothing',
      text: 'With a zero balance you’re ranked at 0%, and your first deposit becomes your start value.',
    },
    ranks: {
      title: 'Ranks update every hour',
      text: 'The earlier entry wins a tie. The update at the end of the season is final.',
    },
    topUp: {
      title: 'Large top-ups are reviewed',
      text: 'Joining small and depositing large inflates a return. If your net deposits ever exceed your start value, your entry is marked as topped up, and we may disqualify it, even after the season ends.',
    },
    privacy: {
      title: 'Your amounts stay private',
      text: 'The leaderboard shows your alias and return, never your name or balance.',
    },
  },
  errors: {
    alias_length: 'Use 3 to 16 characters.',
    alias_characters:
      'Use only Hangul, Latin letters, digits and _, with no spaces.',
    alias_taken: 'That alias is taken this season. Try another.',
    league_already_joined: 'You’ve already joined this season.',
    season_not_active: 'You can join only while the season is running.',
  },
};
