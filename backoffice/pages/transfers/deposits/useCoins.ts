import { KRW, type Asset } from '../../../../domain/reference/types';
import { useStaffQuery } from '../../../hooks/useStaffQuery';

/** Every asset except the won; undefined until loaded. */
export function useCoins(): Asset[] | undefined {
  const { data } = useStaffQuery('getListings', {});
  return data?.assets.filter(({ symbol }) => symbol !== KRW);
}
