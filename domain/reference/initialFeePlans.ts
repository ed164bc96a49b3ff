import type { FeePlan } from './types';

export const DEFAULT_FEE_PLAN_ID = 'low_fee';

export const INITIAL_FEE_PLANS: FeePlan[] = [
  {
    id: DEFAULT_FEE_PLAN_ID,
    name: 'Low fee',
    koreanName: '최저 수수료',
    makerRate: '0.0005',
    takerRate: '0.0007',
    makerRebateRate: '0',
    rewardDescription: 'Our lowest rates, with no rebate.',
    koreanRewardDescription: '리워드 없이 가장 낮은 수수료로 거래해요.',
  },
  {
    id: 'reward',
    name: 'Reward',
    koreanName: '리워드',
    makerRate: '0.0015',
    takerRate: '0.002',
    makerRebateRate: '0.0002',
    rewardDescription: 'Every maker fill pays a rebate in won, at once.',
    koreanRewardDescription: '메이커 체결마다 리워드를 원화로 바로 드려요.',
  },
];
