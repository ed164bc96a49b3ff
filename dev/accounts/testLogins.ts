export const TEST_PASSWORD = 'naru-dev-password';

/** The accounts that `npm run dev` seeds. Each has `TEST_PASSWORD`. */
export const TEST_LOGINS = {
  trader: {
    id: 'testTrader',
    email: 'trader@example.com',
    description: 'Verified, funded trader',
  },
  secondTrader: {
    id: 'testTrader2',
    email: 'trader2@example.com',
    description: 'Second funded trader',
  },
  unverified: {
    id: 'testUnverified',
    email: 'unverified@example.com',
    description: 'Identity not verified',
  },
  staff: {
    id: 'testStaff',
    email: 'staff@example.com',
    description: 'Back-office staff',
  },
  secondStaff: {
    id: 'testStaff2',
    email: 'staff2@example.com',
    description: 'Second back-office staff',
  },
} as const;

/** One row of the dev panel. */
export interface PanelLogin {
  email: string;
  description: string;
  /** Absent until MFA setup has issued a secret. */
  code?: string;
  isCodeUsed: boolean;
  /** From the new secret, while the authenticator is being replaced. */
  replacementCode?: string;
}
