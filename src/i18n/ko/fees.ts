import type { fees as english } from '../en/fees';

export const fees: typeof english = {
  title: '수수료 플랜',
  headline: {
    choose: '나에게 맞는\n수수료 플랜을 고르세요',
    saved: '{{plan}} 플랜으로\n30일간 {{amount, amount}}원 아꼈어요',
    wouldSave: '{{plan}} 플랜이면\n30일간 {{amount, amount}}원 아껴요',
  },
  currentPlan: '이용 중',
  maker: '메이커',
  taker: '테이커',
  rebate: '메이커 리워드',
  noRebate: '없음',
  netMaker: '메이커 (리워드 반영)',
  periodCost: '최근 30일',
  cost: '{{amount, amount}}원',
  hypotheticalCost: '예상 {{amount, amount}}원',
  switchNote:
    '새 플랜은 변경 후에 낸 주문부터 적용되고, 미체결 주문은 기존 플랜을 유지해요. 플랜은 24시간에 한 번 바꿀 수 있어요.',
  termsTitle: '메이커 우대 안내',
  terms: {
    maker: {
      title: '메이커: 대기하는 주문',
      text: '호가창에 올라가 유동성을 더하는 주문이에요. 어느 플랜에서나 더 낮은 수수료를 내요.',
    },
    taker: {
      title: '테이커: 바로 체결되는 주문',
      text: '호가창에 있던 주문과 즉시 체결되면 테이커 수수료를 내요.',
    },
    rebate: {
      title: '리워드는 원화로 바로 지급',
      text: '리워드가 있는 플랜은 메이커 체결마다 바로 돌려드려요. 최근 30일 비용은 수수료에서 리워드를 뺀 금액이에요.',
    },
  },
  signIn: '로그인하고 플랜 선택',
  selectOtherPlan: '바꿀 플랜을 선택하세요',
  switchTo: '{{plan}} 플랜으로 변경',
  switched: '{{plan}} 플랜으로 변경했어요',
  confirm: {
    title: '{{plan}} 플랜으로 바꿀까요?',
    message:
      '새 주문부터 아래 수수료율이 적용돼요. 변경 후 24시간 동안은 다시 바꿀 수 없어요.',
    action: '플랜 변경',
  },
  errors: {
    fee_plan_cooldown: '{{retryAt, deadline}}부터 다시 변경할 수 있어요.',
  },
};
