import type { notificationsContract } from '../../../domain/notifications/contract';
import type { ServerArea } from '../core/serverArea';

export const notificationsArea: ServerArea<typeof notificationsContract> = {
  createHandlers: () => ({}),
};
