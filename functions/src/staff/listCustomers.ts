import { indexById } from '../../../domain/core/indexById';
import type { User } from '../../../domain/auth/types';
import { documentIdSchema } from '../../../domain/core/schemas';
import {
  queryCustomers,
  queryCustomersByPrefix,
} from '../../../domain/staff/queries';
import { readDocuments, readQuery, type ReadScope } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { readStaffPage } from './staffPage';

async function searchCustomers(
  scope: ReadScope,
  text: string,
): Promise<User[]> {
  const candidateIds = documentIdSchema.safeParse(text).success ? [text] : [];
  const matches = await Promise.all([
    readDocuments(scope, 'users', candidateIds),
    readQuery(scope, queryCustomersByPrefix('email', text.toLowerCase())),
    readQuery(scope, queryCustomersByPrefix('legalName', text)),
  ]);
  const users = matches.flat().filter(user => user !== undefined);
  return [...indexById(users).values()];
}

export const listCustomers: CallHandler<'listCustomers'> = async (
  { search, group, cursor },
  context,
) =>
  search
    ? { items: await searchCustomers(context, search) }
    : readStaffPage(context, queryCustomers(group), cursor);
