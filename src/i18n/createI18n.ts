import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { formatAmount } from '../../domain/format/amounts';
import type { Language } from '../../domain/reference/types';
import type { Clock } from '../../domain/time/duration';
import { createTimeFormat } from './createTimeFormat';
import { en } from './en';
import { ko } from './ko';

/** Gathers every area's error messages under `errors.<code>`. */
function createResource(areas: typeof en) {
  const errors = Object.assign(
    {},
    ...Object.values(areas).map(area => area.errors),
  );
  return { translation: { ...areas, errors } };
}

/** Strings can use the formats `{{value, amount}}` and `{{time, deadline}}`. */
export function createI18n(language: Language, clock: Clock) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    initAsync: false,
    resources: { en: createResource(en), ko: createResource(ko) },
    // React renders every string as text.
    interpolation: { escapeValue: false },
  });
  const { formatDeadline } = createTimeFormat(i18n.t, clock);
  i18n.services.formatter?.add('amount', value => formatAmount(String(value)));
  i18n.services.formatter?.add('deadline', time => formatDeadline(time));
  return i18n;
}
