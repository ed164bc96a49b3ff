import type { CollectionName, DocumentOf } from '../contract';

/** Firestore's limit for the values of an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

type FieldName<Name extends CollectionName> = keyof DocumentOf<Name> & string;
type FieldValue = string | number | boolean;

export type QueryFilter<Name extends CollectionName> =
  | [
      field: FieldName<Name>,
      operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains',
      value: FieldValue,
    ]
  | [field: FieldName<Name>, operator: 'in', values: readonly FieldValue[]];

/**
 * A Firestore query as data. Each one is built by a function in
 * `domain/<area>/queries.ts`, so that a test can check it against
 * firestore.indexes.json.
 */
export interface QuerySpec<Name extends CollectionName> {
  collection: Name;
  filters?: QueryFilter<Name>[];
  /** Must start with the field of the range filter, if there is one. */
  orderBy?: [field: FieldName<Name>, direction: 'asc' | 'desc'][];
  limit?: number;
  /** The last document of the previous page: its id and `orderBy` fields. */
  startAfter?: Partial<DocumentOf<Name>> & { id: string };
}

/** Firestore's name for the document id in a sort order. */
const DOCUMENT_ID_FIELD = '__name__';

/** Returns `orderBy` followed by the document id, which breaks ties. */
export function getSortOrder<Name extends CollectionName>({
  orderBy = [],
}: QuerySpec<Name>): [field: string, direction: 'asc' | 'desc'][] {
  return [...orderBy, [DOCUMENT_ID_FIELD, orderBy.at(-1)?.[1] ?? 'asc']];
}

/** Returns one cursor value for each field of `getSortOrder`. */
export function getCursorValues<Name extends CollectionName>({
  orderBy = [],
  startAfter,
}: QuerySpec<Name>): unknown[] | undefined {
  return (
    startAfter && [
      ...orderBy.map(([field]) => startAfter[field]),
      startAfter.id,
    ]
  );
}
