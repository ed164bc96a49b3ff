import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedPortfolioHistory(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
