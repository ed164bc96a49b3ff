import { Router } from 'express';
import type { ServerDependencies } from '../../functions/src/core/dependencies';

export function createTransferRouter(dependencies: ServerDependencies): Router {
  void dependencies;
  return Router();
}
