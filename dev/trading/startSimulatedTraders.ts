import type { ServerDependencies } from '../../functions/src/core/dependencies';

/** Resolves once started, then runs until `signal` aborts. */
export async function startSimulatedTraders(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  void dependencies;
  void signal;
}
