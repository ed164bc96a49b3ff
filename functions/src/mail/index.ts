import type { mailContract } from '../../../domain/mail/contract';
import type { ServerArea } from '../core/serverArea';
import { deliverDueMail, deliverMail } from './deliverMail';

export const mailArea: ServerArea<typeof mailContract> = {
  createHandlers: () => ({}),
  creationTriggers: {
    deliverMail: { collection: 'mailOutbox', run: deliverMail },
  },
  schedules: { deliverDueMail: { intervalMinutes: 1, run: deliverDueMail } },
};
