import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedIdentityQueue(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
