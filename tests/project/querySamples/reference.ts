import { queryAssets, queryMarkets } from '../../../domain/reference/queries';

export default { queryAssets: [queryAssets()], queryMarkets: [queryMarkets()] };
