import { SUPPORT_DOCUMENT_ID } from '../../../domain/support/types';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';

export const getSupportDetails: CallHandler<'getSupportDetails'> = async (
  _,
  context,
) => {
  const [holidays, contacts] = await Promise.all([
    readDocument(context, 'holidays', SUPPORT_DOCUMENT_ID),
    readDocument(context, 'supportContacts', SUPPORT_DOCUMENT_ID),
  ]);
  return { holidays, contacts };
};
