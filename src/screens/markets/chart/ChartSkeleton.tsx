import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { PAGE_MARGIN } from '../../../theme/tokens';

const BAR_COUNT = 22;

/** Grey candles along a wave. */
export function ChartSkeleton() {
  return (
    <Skeleton>
      <Row justify="space-between" style={styles.bars}>
        {Array.from({ length: BAR_COUNT }, (_, index) => (
          <View key={index} style={{ top: 40 * Math.sin(index / 2.2) }}>
            <SkeletonBlock
              width={8}
              height={56 + 24 * Math.cos(index * 2)}
              borderRadius={2}
            />
          </View>
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bars: { height: 180, paddingHorizontal: PAGE_MARGIN },
});
