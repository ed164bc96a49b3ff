export interface Bank {
  /** The three-digit code of the Korean interbank network. */
  code: string;
  name: string;
  koreanName: string;
}

export interface BankAccount {
  bankCode: string;
  /** 10 to 14 digits; leading zeros are significant. */
  accountNumber: string;
}

export const BANKS: Bank[] = [
  { code: '002', name: 'KDB', koreanName: '산업은행' },
  { code: '003', name: 'IBK', koreanName: '기업은행' },
  { code: '004', name: 'KB Kookmin', koreanName: '국민은행' },
  { code: '007', name: 'Suhyup', koreanName: '수협은행' },
  { code: '011', name: 'NH NongHyup', koreanName: '농협은행' },
  { code: '020', name: 'Woori', koreanName: '우리은행' },
  { code: '023', name: 'SC First', koreanName: 'SC제일은행' },
  { code: '027', name: 'Citibank Korea', koreanName: '씨티은행' },
  { code: '031', name: 'iM Bank', koreanName: 'iM뱅크' },
  { code: '032', name: 'Busan', koreanName: '부산은행' },
  { code: '034', name: 'Kwangju', koreanName: '광주은행' },
  { code: '035', name: 'Jeju', koreanName: '제주은행' },
  { code: '037', name: 'Jeonbuk', koreanName: '전북은행' },
  { code: '039', name: 'Kyongnam', koreanName: '경남은행' },
  { code: '045', name: 'MG Saemaul', koreanName: '새마을금고' },
  { code: '048', name: 'Shinhyup', koreanName: '신협' },
  { code: '071', name: 'Korea Post', koreanName: '우체국' },
  { code: '081', name: 'Hana', koreanName: '하나은행' },
  { code: '088', name: 'Shinhan', koreanName: '신한은행' },
  { code: '089', name: 'Kbank', koreanName: '케이뱅크' },
  { code: '090', name: 'KakaoBank', koreanName: '카카오뱅크' },
  { code: '092', name: 'Toss Bank', koreanName: '토스뱅크' },
];

export function findBank(bankCode: string): Bank | undefined {
  return BANKS.find(bank => bank.code === bankCode);
}
