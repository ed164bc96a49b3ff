import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { AppText } from './AppText';
import { InsetPanel } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { showToast } from './ToastHost';
import { Touchable } from './Touchable';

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
  const { clipboard, haptics } = useServices();

  function copyValue() {
    clipboard.setText(value);
    haptics.playFeedback('success');
    showToast({ title: t('common.copied', { label }) });
  }

  return (
    <Touchable
      aria-label={t('common.copy', { label })}
      aria-valuetext={displayValue}
      onPress={copyValue}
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
