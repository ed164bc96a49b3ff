import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadableContent } from '../../../components/LoadableContent';
import { LoadErrorNotice } from '../../../components/LoadErrorNotice';
import type { Loadable } from '../../../hooks/loadable';
import { useMarketData } from '../../../hooks/useMarketData';
import { TableSkeleton } from './TableSkeleton';

interface LiveTableProps<Data> {
  loadable: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Keeps the last rows after a listener error, below a notice of that error. */
export function LiveTable<Data>({ loadable, children }: LiveTableProps<Data>) {
  const hasStaleBanner = useMarketData(state => state.feedState === 'stale');
  return (
    <LoadableContent loadable={loadable} skeleton={<TableSkeleton />}>
      {data => (
        <>
          {loadable.error && !hasStaleBanner && (
            <View style={styles.notice}>
              <LoadErrorNotice loadables={[loadable]} />
            </View>
          )}
          {children(data)}
        </>
      )}
    </LoadableContent>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 12 },
});
