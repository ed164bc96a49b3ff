import type { supportContract } from '../../../domain/support/contract';
import type { ServerArea } from '../core/serverArea';
import { answerEnquiry } from './answerEnquiry';
import { closeEnquiry } from './closeEnquiry';
import { getEnquiryAttachmentUrl } from './getEnquiryAttachmentUrl';
import { listEnquiries } from './listEnquiries';
import { saveSupportContacts } from './saveSupportContacts';
import { setHoliday } from './setHoliday';
import { submitEnquiry } from './submitEnquiry';

export const supportArea: ServerArea<typeof supportContract> = {
  createHandlers: () => ({
    answerEnquiry,
    closeEnquiry,
    getEnquiryAttachmentUrl,
    listEnquiries,
    saveSupportContacts,
    setHoliday,
    submitEnquiry,
  }),
};
