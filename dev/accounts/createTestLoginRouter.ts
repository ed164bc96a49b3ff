import { Router } from 'express';
import type { ServerDependencies } from '../../functions/src/core/dependencies';

export function createTestLoginRouter(
  dependencies: ServerDependencies,
): Router {
  void dependencies;
  return Router();
}
