import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Loadable, Paging } from '../hooks/loadable';
import { translateError } from '../i18n/translateError';
import { PAGE_MARGIN } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { LoadableContent } from './LoadableContent';
import { Notice } from './Notice';
import { useRefreshControl } from './useRefreshControl';

interface LoadableListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  loadable: Loadable<readonly Item[]> & Partial<Paging>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

/**
 * A virtualised list with its loading, empty and error states, pull to
 * refresh and paging. It fills a `Screen` and adds the page margins.
 */
export function LoadableList<Item extends { id: string }>({
  loadable,
  emptyState,
  skeleton,
  ...listProps
}: LoadableListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, error, reload, loadMore, isLoadingMore } = loadable;
  return (
    <FlashList
      data={data}
      keyExtractor={item => item.id}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      refreshControl={useRefreshControl(reload)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default a row added at the top would stay above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <LoadableContent loadable={loadable} skeleton={skeleton}>
          {() => emptyState}
        </LoadableContent>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingMore && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.textMuted}
            />
          )}
          {error && data && loadMore && (
            <Notice
              tone="error"
              message={translateError(t, error)}
              action={{ label: t('common.retry'), onPress: reload }}
            />
          )}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // Growing lets an empty or error state centre itself.
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  footer: { paddingVertical: 12 },
});
