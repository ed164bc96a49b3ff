import { SUPPORT_DOCUMENT_ID } from '../../../domain/support/types';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { recordStaffAction } from '../staff/auditLog';

export const saveSupportContacts: CallHandler<'saveSupportContacts'> = (
  request,
  context,
) =>
  runTransaction(context, scope => {
    const contacts = { id: SUPPORT_DOCUMENT_ID, ...request };
    const details = Object.values(request).filter(Boolean).join('; ');
    setDocument(scope, 'supportContacts', contacts);
    recordStaffAction(scope, context.caller, {
      category: 'support',
      summary: `Set the contact details to: ${details}`,
    });
    return contacts;
  });
