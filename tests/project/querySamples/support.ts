import {
  queryEnquiryQueue,
  queryUserEnquiries,
} from '../../../domain/support/queries';

export default {
  queryEnquiryQueue: [queryEnquiryQueue('open'), queryEnquiryQueue('closed')],
  queryUserEnquiries: [queryUserEnquiries('user1')],
};
