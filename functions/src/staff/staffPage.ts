import type { CollectionName, DocumentOf } from '../../../domain/contract';
import type { QuerySpec } from '../../../domain/core/query';
import type { StaffPage, WithCustomer } from '../../../domain/staff/types';
import {
  readDocuments,
  readQuery,
  requireDocument,
  type ReadScope,
} from '../core/firestore';

const PAGE_SIZE = 25;

/** `cursor` is the id of the last document of the previous page. */
export async function readStaffPage<Name extends CollectionName>(
  scope: ReadScope,
  spec: QuerySpec<Name>,
  cursor: string | undefined,
): Promise<StaffPage<DocumentOf<Name>>> {
  const startAfter =
    cursor === undefined
      ? undefined
      : await requireDocument(scope, spec.collection, cursor);
  // One extra document shows whether another page exists.
  const documents = await readQuery(scope, {
    ...spec,
    startAfter,
    limit: PAGE_SIZE + 1,
  });
  const items = documents.slice(0, PAGE_SIZE);
  return {
    items,
    nextCursor: documents.length > PAGE_SIZE ? items.at(-1)?.id : undefined,
  };
}

/** Adds the e-mail address and legal name of each item's user. */
export async function addCustomers<Item extends { userId?: string }>(
  scope: ReadScope,
  page: StaffPage<Item>,
): Promise<StaffPage<WithCustomer<Item>>> {
  const userIds = new Set(page.items.flatMap(item => item.userId ?? []));
  const users = await readDocuments(scope, 'users', [...userIds]);
  const items = page.items.map(item => {
    const user = users.find(candidate => candidate?.id === item.userId);
    return {
      ...item,
      customer: user && {
        id: user.id,
        email: user.email,
        legalName: user.legalName,
      },
    };
  });
  return { ...page, items };
}
