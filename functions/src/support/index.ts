import type { supportContract } from '../../../domain/support/contract';
import type { ServerArea } from '../core/serverArea';
import { answerEnquiry } from './answerEnquiry';
import { closeEnquiry } from './closeEnquiry';
import { getEnquiry } from './getEnquiry';
import { getEnquiryAttachmentUrl } from './getEnquiryAttachmentUrl';
import { getSupportDetails } from './getSupportDetails';
import { listEnquiries } from './listEnquiries';
import { saveSupportContacts } from './saveSupportContacts';
import { setHoliday } from './setHoliday';
import { submitEnquiry } from './submitEnquiry';

export const supportArea: ServerArea<typeof supportContract> = {
  createHandlers: () => ({
    answerEnquiry,
    closeEnquiry,
    getEnquiry,
    getEnquiryAttachmentUrl,
    getSupportDetails,
    listEnquiries,
    saveSupportContacts,
    setHoliday,
    submitEnquiry,
  }),
};
