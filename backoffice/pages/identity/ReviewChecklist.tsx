import { Card } from '../../components/Card';
import styles from './ReviewChecklist.module.css';

export function ReviewChecklist() {
  return (
    <Card title="Before you approve">
      <ol className={styles.checklist}>
        <li>The ID is a valid resident card, driving licence or passport.</li>
        <li>The selfie shows the person on the ID.</li>
        <li>The name and date of birth match the ID.</li>
        <li>The bank confirms that the account is in the same name.</li>
      </ol>
    </Card>
  );
}
