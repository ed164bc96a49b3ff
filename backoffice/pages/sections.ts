import {
  IdCard,
  Landmark,
  ScrollText,
  UserRoundX,
  UsersRound,
} from 'lucide-react';
import type { PageSection } from '../layout/pageTypes';
import { AuditLogPage } from './audit/AuditLogPage';
import { COMMUNITY_SECTIONS } from './community/sections';
import { CustomerListPage } from './customers/CustomerListPage';
import { CustomerPage } from './customers/CustomerPage';
import { DeletionQueuePage } from './customers/DeletionQueuePage';
import { BankAccountQueuePage } from './identity/BankAccountQueuePage';
import { IdentityCasePage } from './identity/IdentityCasePage';
import { IdentityQueuePage } from './identity/IdentityQueuePage';
import { TRANSFER_SECTIONS } from './transfers/sections';

export const PAGE_SECTIONS: PageSection[] = [
  {
    title: 'Accounts',
    pages: [
      {
        path: '/customers',
        label: 'Customers',
        Icon: UsersRound,
        Component: CustomerListPage,
        DetailComponent: CustomerPage,
      },
      {
        path: '/identity',
        label: 'Identity checks',
        Icon: IdCard,
        Component: IdentityQueuePage,
        DetailComponent: IdentityCasePage,
        queue: 'identity',
      },
      {
        path: '/bank-changes',
        label: 'Bank changes',
        Icon: Landmark,
        Component: BankAccountQueuePage,
        queue: 'bankAccounts',
      },
      {
        path: '/deletions',
        label: 'Deletion requests',
        Icon: UserRoundX,
        Component: DeletionQueuePage,
        queue: 'deletions',
      },
    ],
  },
  ...TRANSFER_SECTIONS,
  ...COMMUNITY_SECTIONS,
  {
    title: 'Records',
    pages: [
      {
        path: '/audit-log',
        label: 'Audit log',
        Icon: ScrollText,
        Component: AuditLogPage,
      },
    ],
  },
];

export const PAGES = PAGE_SECTIONS.flatMap(section => section.pages);
