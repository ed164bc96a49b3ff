import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  ENQUIRY_CATEGORIES,
  type EnquiryCategory,
} from '../../../domain/support/types';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { Column } from '../../components/Layout';
import { PressableField } from '../../components/PressableField';
import { Sheet } from '../../components/Sheet';
import { fontFamilies, size } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

interface CategoryFieldProps {
  value: EnquiryCategory;
  onChange: (category: EnquiryCategory) => void;
}

function CategoryPicker({ value, onChange }: CategoryFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Picker
      accessibilityLabel={t('support.form.category')}
      mode="dropdown"
      selectedValue={value}
      onValueChange={category => onChange(category)}
      dropdownIconColor={colors.textMuted}
      style={[styles.text, styles.picker]}
      itemStyle={styles.wheelText}
    >
      {ENQUIRY_CATEGORIES.map(category => (
        <Picker.Item
          key={category}
          value={category}
          label={t(`support.categories.${category}`)}
          style={styles.text}
        />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a wheel, too tall for a form, so it opens in a sheet. */
function WheelField(props: CategoryFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PressableField
        label={t('support.form.category')}
        valueText={t(`support.categories.${props.value}`)}
        placeholder={t('common.choose')}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('support.form.category')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <CategoryPicker {...props} />
      </Sheet>
    </>
  );
}

function DropdownField(props: CategoryFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('support.form.category')}>
      <Column fill>
        <CategoryPicker {...props} />
      </Column>
    </FieldFrame>
  );
}

export const CategoryField = Platform.OS === 'ios' ? WheelField : DropdownField;

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { minHeight: size.field - 2, borderWidth: 0 },
  text: {
    color: colors.text,
    backgroundColor: colors.background,
    fontFamily: fontFamilies[400],
    fontSize: 16,
  },
  wheelText: {
    color: colors.text,
    fontFamily: fontFamilies[500],
    fontSize: 18,
  },
}));
