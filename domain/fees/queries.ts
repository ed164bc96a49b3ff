import type { QuerySpec } from '../core/query';

export function queryFeePlans(): QuerySpec<'feePlans'> {
  return { collection: 'feePlans' };
}
