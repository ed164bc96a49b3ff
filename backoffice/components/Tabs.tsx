import { useId } from 'react';
import type { Choice } from '../hooks/useUrlChoice';
import styles from './Tabs.module.css';

interface TabsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Built on radio inputs, which give it arrow-key navigation. */
export function Tabs<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: TabsProps<Value>) {
  const groupName = useId();
  return (
    <div className={styles.tabs} role="radiogroup" aria-label={label}>
      {choices.map(choice => (
        <label key={choice.value}>
          <input
            type="radio"
            name={groupName}
            checked={choice.value === value}
            onChange={() => onChange(choice.value)}
          />
          {choice.label}
        </label>
      ))}
    </div>
  );
}
