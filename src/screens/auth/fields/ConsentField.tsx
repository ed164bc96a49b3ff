import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../../components/Checkbox';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { TextButton } from '../../../components/TextButton';
import { translateFieldError } from '../../../i18n/translateError';
import { ConsentDetails } from '../ConsentDetails';

/** The `hasConsented` field of the enclosing `FormProvider`. */
export function ConsentField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ hasConsented: boolean }>({
    name: 'hasConsented',
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column>
      <Checkbox
        label={t('auth.consent.agree')}
        isChecked={field.value}
        onChange={field.onChange}
        error={translateFieldError(t, fieldState.error)}
      />
      <Column align="flex-start" style={{ paddingLeft: 32 }}>
        <TextButton
          label={t('auth.consent.details')}
          size={13}
          color="textMuted"
          trailingIcon="chevron-right"
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      <Sheet
        isOpen={isSheetOpen}
        title={t('auth.consent.details')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ConsentDetails />
      </Sheet>
    </Column>
  );
}
