export const fees = {
  title: 'Fee plan',
  headline: {
    choose: 'Choose how you pay\ntrading fees',
    saved: '{{plan}} saved you\n{{amount, amount}} KRW in 30 days',
    wouldSave: '{{plan}} would save you\n{{amount, amount}} KRW in 30 days',
  },
  currentPlan: 'Current plan',
  maker: 'Maker',
  taker: 'Taker',
  rebate: 'Maker rebate',
  noRebate: 'None',
  netMaker: 'Maker, after rebate',
  periodCost: 'Last 30 days',
  cost: '{{amount, amount}} KRW',
  hypotheticalCost: 'would be {{amount, amount}} KRW',
  switchNote:
    'A new plan applies to orders you place after switching. Open orders keep their plan. Switches must be at least 24 hours apart.',
  termsTitle: 'How makers pay less',
  terms: {
    maker: {
      title: 'Maker: your order waits',
      text: 'An order that rests in the book adds liquidity, so it pays the lower rate on every plan.',
    },
    taker: {
      title: 'Taker: it fills at once',
      text: 'An order that matches one already in the book pays the taker rate.',
    },
    rebate: {
      title: 'Rebates come back in won',
      text: 'On a plan with a rebate, each maker fill credits it straight away. A plan’s 30-day cost is its fees less its rebates.',
    },
  },
  signIn: 'Sign in to choose a plan',
  selectOtherPlan: 'Select another plan',
  switchTo: 'Switch to {{plan}}',
  switched: 'You’re now on {{plan}}',
  confirm: {
    title: 'Switch to {{plan}}?',
    message: 'New orders use these rates. You can’t switch again for 24 hours.',
    action: 'Switch plan',
  },
  errors: {
    fee_plan_cooldown: 'You can switch again {{retryAt, deadline}}.',
  },
};
