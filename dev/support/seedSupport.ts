import { SUPPORT_DOCUMENT_ID } from '../../domain/support/types';
import { DAY_MS, HOUR_MS } from '../../domain/time/duration';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  runTransaction,
  setDocument,
} from '../../functions/src/core/transaction';
import { addNotification } from '../../functions/src/notifications/addNotification';
import { TEST_LOGINS } from '../accounts/testLogins';

/** Adds sample contact details, and one open and one answered enquiry. */
export function seedSupport(
  dependencies: ServerDependencies,
  userId: string = TEST_LOGINS.trader.id,
): Promise<void> {
  return runTransaction(dependencies, scope => {
    setDocument(scope, 'supportContacts', {
      id: SUPPORT_DOCUMENT_ID,
      email: scope.settings.supportMailAddress,
      phone: '02-0000-0000',
      centreAddress: '1 Example-ro, Seoul',
      koreanCentreAddress: '서울시 예시로 1',
    });
    setDocument(scope, 'enquiries', {
      id: 'sampleOpenEnquiry',
      userId,
      category: 'trading',
      subject: 'Why was my order charged the taker fee?',
      body: 'I placed a limit order for BTC and expected the maker rate.',
      state: 'open',
      createdAt: scope.now - 2 * HOUR_MS,
    });

    const enquiryId = 'sampleAnsweredEnquiry';
    const subject = 'How long does an ETH deposit take?';
    const repliedAt = scope.now - 3 * DAY_MS;
    setDocument(scope, 'enquiries', {
      id: enquiryId,
      userId,
      category: 'deposit',
      subject,
      body: 'I sent ETH five minutes ago, and it still shows as processing.',
      state: 'answered',
      reply:
        'An ETH deposit is credited after 45 confirmations, usually about ten minutes. You can follow the count in your wallet.',
      repliedAt,
      createdAt: repliedAt - HOUR_MS,
    });
    addNotification({ ...scope, now: repliedAt }, userId, {
      type: 'enquiry_reply',
      enquiryId,
      subject,
    });
  });
}
