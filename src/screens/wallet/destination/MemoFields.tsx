import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateAddress } from '../../../../domain/addresses/validateAddress';
import type { Asset } from '../../../../domain/reference/types';
import { Checkbox } from '../../../components/Checkbox';
import { FormTextField } from '../../../components/FormTextField';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import type { DestinationValues } from './destinationForm';
import { getIdentifierInputProps } from './identifierInput';
import { getMemoKind } from './memoKind';

/** A memo, or the explicit choice to send without one. */
export function MemoFields({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } =
    useFormContext<DestinationValues>();
  const { address, memo, hasNoMemo } = useWatch({
    control,
    name: 'destination',
  });
  const kind = getMemoKind(asset);
  const result = validateAddress(asset.network, address);

  function setHasNoMemo(isChecked: boolean) {
    setValue('destination', { address, memo: '', hasNoMemo: isChecked });
    clearErrors('destination.memo');
  }

  if (result.isValid && result.includesMemo && memo === '') {
    return (
      <Notice
        tone="info"
        message={t(`transfers.${kind}.included`, { memo: result.memo })}
      />
    );
  }
  return (
    <Column>
      {hasNoMemo ? (
        <Notice message={t(`transfers.${kind}.omittedWarning`)} />
      ) : (
        <FormTextField
          control={control}
          name="destination.memo"
          label={t(`transfers.${kind}.label`)}
          placeholder={t('transfers.destination.memoPlaceholder')}
          keyboardType={kind === 'tag' ? 'number-pad' : 'default'}
          {...getIdentifierInputProps(memo)}
        />
      )}
      <Checkbox
        label={t(`transfers.${kind}.omit`)}
        isChecked={hasNoMemo}
        onChange={setHasNoMemo}
      />
    </Column>
  );
}
