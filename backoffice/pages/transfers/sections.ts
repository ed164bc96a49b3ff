import {
  BellRing,
  ChartCandlestick,
  FilePenLine,
  QrCode,
  SearchX,
  Send,
  ShieldCheck,
  Vault,
} from 'lucide-react';
import type { PageSection } from '../../layout/pageTypes';
import { DepositAddressPage } from './addresses/DepositAddressPage';
import { AlertListPage } from './alerts/AlertListPage';
import { CustodyPage } from './custody/CustodyPage';
import { ManualDepositPage } from './deposits/ManualDepositPage';
import { UnmatchedDepositPage } from './deposits/UnmatchedDepositPage';
import { ListingPage } from './listings/ListingPage';
import { PayoutQueuePage } from './payouts/PayoutQueuePage';
import { WithdrawalReviewPage } from './withdrawals/WithdrawalReviewPage';

export const TRANSFER_SECTIONS: PageSection[] = [
  {
    title: 'Transfers',
    pages: [
      {
        path: '/withdrawal-reviews',
        label: 'Withdrawal reviews',
        Icon: ShieldCheck,
        Component: WithdrawalReviewPage,
        queue: 'withdrawalReviews',
      },
      {
        path: '/payouts',
        label: 'Payouts',
        Icon: Send,
        Component: PayoutQueuePage,
        queue: 'payouts',
      },
      {
        path: '/unmatched-deposits',
        label: 'Unmatched deposits',
        Icon: SearchX,
        Component: UnmatchedDepositPage,
        queue: 'unmatchedDeposits',
      },
      {
        path: '/manual-deposits',
        label: 'Manual deposits',
        Icon: FilePenLine,
        Component: ManualDepositPage,
        queue: 'depositProposals',
      },
    ],
  },
  {
    title: 'Exchange',
    pages: [
      {
        path: '/alerts',
        label: 'Alerts',
        Icon: BellRing,
        Component: AlertListPage,
        queue: 'alerts',
      },
      {
        path: '/custody',
        label: 'Custody',
        Icon: Vault,
        Component: CustodyPage,
      },
      {
        path: '/deposit-addresses',
        label: 'Deposit addresses',
        Icon: QrCode,
        Component: DepositAddressPage,
      },
      {
        path: '/listings',
        label: 'Markets and assets',
        Icon: ChartCandlestick,
        Component: ListingPage,
      },
    ],
  },
];
