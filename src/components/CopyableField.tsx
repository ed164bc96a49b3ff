import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { InsetPanel } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useCopyText } from './useCopyText';

interface CopyableFieldProps {
  label: string;
  /** The exact text that a tap copies. */
  value: string;
  /** `value` as it is easiest to read, for example in groups. */
  displayValue?: string;
}

export function CopyableField({
  label,
  value,
  displayValue = value,
}: CopyableFieldProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Touchable
      aria-label={t('common.copy', { label })}
      aria-valuetext={displayValue}
      onPress={() => copyText(value, label)}
    >
      <InsetPanel>
        <Row gap={12}>
          <Column fill gap={2}>
            <AppText size={13} color="textMuted">
              {label}
            </AppText>
            <AppText size={16} monospace>
              {displayValue}
            </AppText>
          </Column>
          <Icon name="content-copy" size={20} />
        </Row>
      </InsetPanel>
    </Touchable>
  );
}
