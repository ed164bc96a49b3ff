import { queryWithdrawalPauses } from '../../../../domain/monitoring/queries';
import {
  queryAssets,
  queryMarkets,
} from '../../../../domain/reference/queries';
import { readQuery } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';

export const getListings: CallHandler<'getListings'> = async (_, context) => {
  const [assets, markets, pauses] = await Promise.all([
    readQuery(context, queryAssets()),
    readQuery(context, queryMarkets()),
    readQuery(context, queryWithdrawalPauses()),
  ]);
  return {
    markets,
    assets: assets.map(asset => ({
      ...asset,
      pause: pauses.find(pause => pause.id === asset.symbol),
    })),
  };
};
