import type { ServerDependencies } from '../../functions/src/core/dependencies';

export async function seedCustody(
  dependencies: ServerDependencies,
): Promise<void> {
  void dependencies;
}
