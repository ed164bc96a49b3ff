import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  onConfirm,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <AppText size={16} color="textMuted" style={{ paddingBottom: 8 }}>
        {message}
      </AppText>
      {children}
    </Sheet>
  );
}
