import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../domain/contract';
import type { StaffPage } from '../../domain/staff/types';
import { useServices } from './useServices';

type ListName = {
  [Name in CallableName]: ResponseOf<Name> extends StaffPage<unknown>
    ? Name
    : never;
}[CallableName];

export type ListItemOf<Name extends ListName> =
  ResponseOf<Name>['items'][number];

/** `data` holds the items of every page loaded so far. */
export type StaffList<Item> = UseInfiniteQueryResult<Item[]>;

export function useStaffList<Name extends ListName>(
  name: Name,
  request: RequestOf<Name>,
): StaffList<ListItemOf<Name>> {
  const { callFunction } = useServices();
  return useInfiniteQuery({
    queryKey: [name, request, 'pages'],
    queryFn: ({ pageParam }): Promise<StaffPage<ListItemOf<Name>>> =>
      callFunction(name, { ...request, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}
