import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedTestLogins(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
