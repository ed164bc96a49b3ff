import {
  CalendarOff,
  Flag,
  MapPin,
  MessagesSquare,
  Trophy,
} from 'lucide-react';
import type { PageSection } from '../../layout/pageTypes';
import { ContactDetailsPage } from './ContactDetailsPage';
import { EnquiryPage } from './EnquiryPage';
import { EnquiryQueuePage } from './EnquiryQueuePage';
import { FlaggedEntryPage } from './FlaggedEntryPage';
import { HolidayPage } from './HolidayPage';
import { SeasonListPage } from './SeasonListPage';

export const COMMUNITY_SECTIONS: PageSection[] = [
  {
    title: 'Support',
    pages: [
      {
        path: '/enquiries',
        label: 'Enquiries',
        Icon: MessagesSquare,
        Component: EnquiryQueuePage,
        DetailComponent: EnquiryPage,
        queue: 'enquiries',
      },
      {
        path: '/holidays',
        label: 'Holidays',
        Icon: CalendarOff,
        Component: HolidayPage,
      },
      {
        path: '/contact-details',
        label: 'Contact details',
        Icon: MapPin,
        Component: ContactDetailsPage,
      },
    ],
  },
  {
    title: 'League',
    pages: [
      {
        path: '/seasons',
        label: 'Seasons',
        Icon: Trophy,
        Component: SeasonListPage,
      },
      {
        path: '/flagged-entries',
        label: 'Flagged entries',
        Icon: Flag,
        Component: FlaggedEntryPage,
        queue: 'leagueFlags',
      },
    ],
  },
];
