import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EARLIEST_BIRTH_DATE,
  type IdentityDetails,
} from '../../../../domain/kyc/schemas';
import { toKstDate } from '../../../../domain/time/kst';
import { DateField } from '../../../components/DateField';
import { useServices } from '../../../hooks/useServices';
import { translateFieldError } from '../../../i18n/translateError';

/** Closer than today to most customers' year of birth. */
const INITIAL_PICKER_DATE = '1990-01-01';

export function BirthDateField({
  control,
}: {
  control: Control<IdentityDetails>;
}) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  return (
    <DateField
      label={t('kyc.details.birthDate')}
      icon="cake-variant-outline"
      value={field.value}
      initialDate={INITIAL_PICKER_DATE}
      minimumDate={EARLIEST_BIRTH_DATE}
      maximumDate={toKstDate(clock.now())}
      error={translateFieldError(t, fieldState.error)}
      onChange={date => {
        field.onChange(date);
        field.onBlur();
      }}
    />
  );
}
