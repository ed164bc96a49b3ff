import type { StaffList } from '../../hooks/useStaffList';
import { Button } from '../Button';
import { QueryContent } from '../QueryContent';
import { DataTable, type DataTableProps } from './DataTable';

interface PagedTableProps<Item> extends Omit<
  DataTableProps<Item>,
  'items' | 'footer'
> {
  list: StaffList<Item>;
}

function PagingFooter({ list }: { list: StaffList<unknown> }) {
  const itemCount = list.data?.length;
  if (!list.hasNextPage) {
    return itemCount === 1 ? '1 result' : `${itemCount} results`;
  }
  return (
    <>
      <span>First {itemCount} results</span>
      <Button
        size="small"
        isLoading={list.isFetchingNextPage}
        onClick={() => list.fetchNextPage()}
      >
        Load more
      </Button>
    </>
  );
}

/** A table with its loading, error and empty states. */
export function PagedTable<Item extends { id: string }>({
  list,
  ...tableProps
}: PagedTableProps<Item>) {
  return (
    <QueryContent query={list}>
      {items => (
        <DataTable
          {...tableProps}
          items={items}
          footer={<PagingFooter list={list} />}
        />
      )}
    </QueryContent>
  );
}
