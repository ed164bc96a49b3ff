import { queryFeePlans } from '../../../domain/fees/queries';

export default { queryFeePlans: [queryFeePlans()] };
