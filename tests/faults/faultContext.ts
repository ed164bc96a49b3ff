import type { TestExchange, TestUser } from '../support/TestExchange';
import type { Acknowledgements } from './acknowledgements';
import type { LossyClient } from './LossyClient';

export interface FaultContext {
  exchange: TestExchange;
  client: LossyClient;
  acknowledgements: Acknowledgements;
  /** Reviews the withdrawals. */
  staff: TestUser;
}
