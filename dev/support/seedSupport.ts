import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedSupport(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
