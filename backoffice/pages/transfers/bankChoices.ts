import { BANKS } from '../../../domain/reference/banks';
import type { Choice } from '../../hooks/useUrlChoice';

export const BANK_CHOICES: Choice[] = BANKS.map(
  ({ code, name, koreanName }) => ({
    value: code,
    label: `${name} (${koreanName})`,
  }),
).sort((a, b) => a.label.localeCompare(b.label));
