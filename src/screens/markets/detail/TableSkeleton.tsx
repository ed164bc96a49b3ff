import { Row } from '../../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { BOOK_ROW_HEIGHT } from './BookLevelRow';

const ROW_COUNT = 12;

export function TableSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row
          key={index}
          justify="space-between"
          style={{ height: BOOK_ROW_HEIGHT }}
        >
          <SkeletonBlock width="16%" height={14} />
          <SkeletonBlock width="44%" height={14} />
          <SkeletonBlock width="16%" height={14} />
        </Row>
      ))}
    </Skeleton>
  );
}
