import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedLeague(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
