import { Router } from 'express';

export async function startMailServer() {
  return { router: Router(), async stop() {} };
}
