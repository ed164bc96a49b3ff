import type { AddressList } from '../../../../domain/transfers/parseAddressList';
import { Card } from '../../../components/Card';
import { FactList } from '../../../components/FactList';
import { Notice } from '../../../components/Notice';
import { MutedText } from '../../../components/TextValues';
import { describeSchemaMessage } from '../../../errors/describeError';
import styles from './AddressImportDialog.module.css';

const MAX_VISIBLE_ERRORS = 4;
const MAX_VISIBLE_LINE_LENGTH = 120;

export function AddressListPreview({
  list: { addresses, duplicateCount, headings, errors },
}: {
  list: AddressList;
}) {
  if (errors.length > 0) {
    return (
      <>
        {errors
          .slice(0, MAX_VISIBLE_ERRORS)
          .map(({ lineNumber, text, code }) => (
            <Notice key={lineNumber} tone="error">
              <strong>
                Line {lineNumber}: {describeSchemaMessage(code)}
              </strong>
              <p className={styles.line}>
                {text.slice(0, MAX_VISIBLE_LINE_LENGTH)}
              </p>
            </Notice>
          ))}
        <MutedText>
          Lines to correct: {errors.length}. Then choose the file again.
        </MutedText>
      </>
    );
  }
  if (addresses.length === 0) {
    return <Notice tone="error">This file contains no address.</Notice>;
  }
  return (
    <Card>
      <FactList
        facts={{
          'Valid addresses': addresses.length,
          First: <code>{addresses[0]}</code>,
          Last: <code>{addresses.at(-1)}</code>,
          'Repeats skipped': duplicateCount || undefined,
          'Headings skipped':
            headings.join(' / ').slice(0, MAX_VISIBLE_LINE_LENGTH) || undefined,
        }}
      />
    </Card>
  );
}
