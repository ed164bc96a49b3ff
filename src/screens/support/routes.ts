import type { ScreenMap } from '../../navigation/screenMap';
import { EnquiryDetailScreen } from './EnquiryDetailScreen';
import { EnquiryFormScreen } from './EnquiryFormScreen';
import { EnquiryListScreen } from './EnquiryListScreen';
import { SupportScreen } from './SupportScreen';

export type SupportRoutes = {
  Support: undefined;
  EnquiryForm: undefined;
  EnquiryList: undefined;
  EnquiryDetail: { enquiryId: string };
};

export const supportScreens: ScreenMap<SupportRoutes> = {
  Support: SupportScreen,
  EnquiryForm: EnquiryFormScreen,
  EnquiryList: EnquiryListScreen,
  EnquiryDetail: EnquiryDetailScreen,
};
