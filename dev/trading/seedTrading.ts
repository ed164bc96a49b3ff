import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedTrading(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
