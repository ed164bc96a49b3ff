import { Router } from 'express';

export function createPhotoRouter(): Router {
  return Router();
}
