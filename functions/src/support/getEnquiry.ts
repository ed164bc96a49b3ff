import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { addCustomers } from '../staff/staffPage';

export const getEnquiry: CallHandler<'getEnquiry'> = async (
  { enquiryId },
  context,
) => {
  const enquiry = await requireDocument(context, 'enquiries', enquiryId);
  const { items } = await addCustomers(context, { items: [enquiry] });
  return { ...enquiry, customer: items[0]?.customer };
};
