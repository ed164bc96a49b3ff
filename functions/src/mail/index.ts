import type { mailContract } from '../../../domain/mail/contract';
import type { ServerArea } from '../core/serverArea';

export const mailArea: ServerArea<typeof mailContract> = {
  createHandlers: () => ({}),
};
