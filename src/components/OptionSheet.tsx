import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { matchesSearch } from '../../domain/search/matchesSearch';
import { PAGE_MARGIN, size } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SheetBody } from './SheetPanel';
import { Touchable } from './Touchable';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Other names that search matches. */
  keywords?: string[];
}

export interface OptionListProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  /** Adds a search field. */
  searchPlaceholder?: string;
}

/** Leaves room for the keyboard, and keeps the sheet still while it filters. */
const SEARCHABLE_HEIGHT_RATIO = 0.45;

function OptionList<Value extends string>({
  options,
  value,
  onChange,
  searchPlaceholder,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const isSearchable = searchPlaceholder !== undefined;
  const matchingOptions = options.filter(({ label, keywords = [] }) =>
    matchesSearch(query, [label, ...keywords]),
  );

  return (
    <View
      style={[
        styles.list,
        isSearchable && { height: height * SEARCHABLE_HEIGHT_RATIO },
      ]}
    >
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            isInSheet
            value={query}
            onChangeText={setQuery}
            placeholder={searchPlaceholder}
          />
        </View>
      )}
      <SheetBody>
        <View role="radiogroup">
          {matchingOptions.map(option => (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              accessibilityHint={option.description}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              {option.leading}
              <Column fill gap={2}>
                <AppText size={16} weight={option.value === value ? 700 : 500}>
                  {option.label}
                </AppText>
                {option.description !== undefined && (
                  <AppText size={13} color="textMuted">
                    {option.description}
                  </AppText>
                )}
              </Column>
              {option.value === value && <Icon name="check" size={22} />}
            </Touchable>
          ))}
        </View>
        {matchingOptions.length === 0 && (
          <AppText color="textMuted" align="center">
            {t('common.noMatches', { query })}
          </AppText>
        )}
      </SheetBody>
    </View>
  );
}

interface OptionSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** A sheet that closes when one option is chosen. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet hasOwnBody isOpen={isOpen} title={title} onClose={onClose}>
      <OptionList
        {...listProps}
        onChange={value => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  search: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 },
  option: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
});
