import type { support as english } from '../en/support';

export const support: typeof english = {
  title: '고객센터',
  hours: {
    team: '온라인 상담',
    centre: '방문 상담 센터',
    open: '운영 중',
    closed: '운영 종료',
    weekdays: '평일 {{openTime}}~{{closeTime}}',
    opens: '{{opening}} 운영 시작',
    nextOpening: '{{date}}({{weekday}}) {{time}}',
    weekdayNames: {
      sun: '일',
      mon: '월',
      tue: '화',
      wed: '수',
      thu: '목',
      fri: '금',
      sat: '토',
    },
    note: '한국 시간 기준이며 주말과 공휴일은 쉬어요. 문의는 언제든 남길 수 있어요.',
    closedNotice:
      '지금은 운영 시간이 아니에요. {{opening}}(한국 시간)부터 차례로 확인해요.',
  },
  contacts: {
    title: '연락처',
    email: '로그인이 안 되면 이메일로',
    phone: '전화 상담',
    address: '방문 상담 센터 주소',
  },
  categories: {
    account: '계정',
    deposit: '입금',
    withdrawal: '출금',
    trading: '거래',
    other: '기타',
  },
  states: { open: '답변 대기', answered: '답변 완료', closed: '종료' },
  enquiries: {
    title: '문의 내역',
    seeAll: '전체 보기',
    write: '1:1 문의하기',
    signInToWrite: '로그인하고 문의하기',
    emptyTitle: '문의 내역이 없어요',
    emptyMessage: '보낸 문의와 답변을 여기에서 볼 수 있어요.',
  },
  form: {
    title: '1:1 문의',
    category: '문의 유형',
    subject: '제목',
    body: '문의 내용',
    bodyPlaceholder:
      '언제, 어떤 일이 있었는지 알려 주세요. 입출금 문의라면 코인과 금액도 적어 주세요.',
    characterCount: '{{characterCount, amount}} / {{maxLength, amount}}자',
    addScreenshot: '스크린샷 첨부 (선택)',
    screenshotAttached: '스크린샷 첨부됨',
    removeScreenshot: '스크린샷 삭제',
    uploadProgress: '스크린샷 업로드',
    warning:
      '비밀번호, 인증 코드, 복구 코드는 적지 마세요. 나루는 절대 요구하지 않아요.',
    submit: '문의 보내기',
  },
  detail: {
    title: '문의 상세',
    received: '문의가 접수됐어요. 답변은 이 화면과 이메일로 알려 드릴게요.',
    closedWithoutReply:
      '앱 답변 없이 종료된 문의예요. 도움이 더 필요하면 다시 문의해 주세요.',
    replyAuthor: '나루 고객센터',
    askAgain: '추가로 문의하기',
  },
  questions: {
    title: '자주 묻는 질문',
    wonDeposit: {
      question: '원화 입금이 반영되지 않아요',
      answer:
        '원화는 인증된 본인 계좌에서 보낸 경우에만 입금돼요. 다른 계좌에서 보낸 금액은 반환해 드려요. 인증 계좌에서 보냈다면 이체 시각과 금액을 알려 주세요.',
    },
    coinDeposit: {
      question: '코인 입금은 얼마나 걸리나요?',
      answer:
        '네트워크에서 필요한 컨펌 수를 채우면 입금되고, 진행 상황은 자산 화면에서 볼 수 있어요. 필수 메모를 빠뜨렸다면 트랜잭션 ID를 알려 주세요.',
    },
    review: {
      question: '출금이 왜 심사 중인가요?',
      answer:
        '새 주소로의 첫 출금, 24시간 합계 10,000,000원 초과 출금, 첫 원화 입금 후 72시간 이내의 코인 출금은 심사를 거쳐요. 심사 중에는 취소할 수 있어요.',
    },
    openOrder: {
      question: '주문이 체결되지 않아요',
      answer:
        '지정가 주문은 그 가격에 거래할 상대가 나타날 때까지 대기하고, 같은 가격에서는 먼저 낸 주문부터 체결돼요. 주문 금액은 체결되거나 취소할 때까지 묶여 있어요.',
    },
    authenticator: {
      question: '인증 앱을 쓸 수 없어요',
      answer:
        '복구 코드로 로그인한 뒤 2단계 인증을 다시 설정해 주세요. 복구 코드도 없다면 가입한 이메일로 문의해 주세요. 어느 경우든 출금은 24시간 동안 제한돼요.',
    },
    custody: {
      question: '내 자산은 어떻게 보호되나요?',
      answer:
        '고객의 코인은 콜드월렛에 보관하고, 거래소를 24시간 모니터링하며, 모든 데이터를 암호화해 전송해요. 출금할 때마다 2단계 인증이 필요해요.',
    },
    deletion: {
      question: '내 정보를 삭제하고 싶어요',
      answer:
        '미체결 주문을 취소하고 잔고를 모두 출금한 뒤 설정에서 삭제를 요청해 주세요. 보관해야 하는 기록은 그 화면에서 안내해 드려요.',
    },
  },
  errors: {
    enquiry_subject_required: '제목을 입력해 주세요.',
    enquiry_subject_too_long: '제목은 120자까지 쓸 수 있어요.',
    enquiry_body_required: '문의 내용을 입력해 주세요.',
    enquiry_body_too_long: '문의 내용은 5,000자까지 쓸 수 있어요.',
    enquiry_daily_limit:
      '문의는 하루 20건까지 보낼 수 있어요. {{retryAt, deadline}}부터 다시 보낼 수 있어요.',
  },
};
