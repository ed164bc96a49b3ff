import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedMarketHistory(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
