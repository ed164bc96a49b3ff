import { useTranslation } from 'react-i18next';
import { radius, size } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  isInSheet?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Row gap={8} style={useStyles().field}>
      <Icon name="magnify" size={20} color="textMuted" />
      <BareTextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    height: size.touchTarget,
    paddingLeft: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
