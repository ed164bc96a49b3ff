import { ChevronRight } from 'lucide-react';
import type { MouseEvent, ReactNode } from 'react';
import { Button } from '../Button';
import { Frame } from '../Card';
import { EmptyState, type EmptyStateProps } from '../Placeholders';
import styles from './DataTable.module.css';

const INTERACTIVE_SELECTOR = 'a, button, input, select, dialog';

export interface Column<Item> {
  /** Unique in its table. */
  header: string;
  renderCell(item: Item): ReactNode;
  /** Use `right` for amounts and buttons. */
  align?: 'right';
}

export interface DataTableProps<Item> {
  /** The accessible name of the table. */
  label: string;
  items: Item[];
  columns: Column<Item>[];
  emptyState: EmptyStateProps;
  /** Makes each row clickable, and adds an Open button for the keyboard. */
  onOpen?(item: Item): void;
  footer?: ReactNode;
}

export function DataTable<Item extends { id: string }>({
  label,
  items,
  columns,
  emptyState,
  onOpen,
  footer,
}: DataTableProps<Item>) {
  if (items.length === 0) {
    return <EmptyState {...emptyState} />;
  }

  function handleRowClick({ target }: MouseEvent, item: Item) {
    if (target instanceof Element && !target.closest(INTERACTIVE_SELECTOR)) {
      onOpen?.(item);
    }
  }

  return (
    <Frame>
      <div className={styles.scrollArea}>
        <table
          className={styles.table}
          aria-label={label}
          data-clickable={onOpen !== undefined}
        >
          <thead>
            <tr>
              {columns.map(({ header, align }) => (
                <th key={header} scope="col" data-align={align}>
                  {header}
                </th>
              ))}
              {onOpen && <th aria-label="Open" />}
            </tr>
          </thead>
          <tbody>
            {items.map(item => (
              <tr key={item.id} onClick={event => handleRowClick(event, item)}>
                {columns.map(({ header, align, renderCell }) => (
                  <td key={header} data-align={align}>
                    {renderCell(item)}
                  </td>
                ))}
                {onOpen && (
                  <td className={styles.openCell}>
                    <Button
                      variant="plain"
                      size="small"
                      Icon={ChevronRight}
                      aria-label="Open"
                      onClick={() => onOpen(item)}
                    />
                  </td>
                )}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {footer && <footer className={styles.footer}>{footer}</footer>}
    </Frame>
  );
}
