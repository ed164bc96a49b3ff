/** What the dev panel posts to `/transfers/deposits`. */
export interface SimulatedDeposit {
  email: string;
  symbol: string;
  /** As typed. */
  amount: string;
  /**
   * - `correct`: as the Deposit screen instructs.
   * - `wrong_account`: won from another account, with the user's deposit code.
   * - `unmatched`: nothing identifies the user.
   */
  scenario: 'correct' | 'wrong_account' | 'unmatched';
}
