import type { monitoringContract } from '../../../domain/monitoring/contract';
import type { ServerArea } from '../core/serverArea';
import { checkThresholds } from './checkThresholds';
import { reconcileBalances } from './reconcileBalances';
import { getMonitoringStatus, listAlerts, resolveAlert } from './staffAlerts';

export const monitoringArea: ServerArea<typeof monitoringContract> = {
  createHandlers: () => ({ getMonitoringStatus, listAlerts, resolveAlert }),
  schedules: {
    checkThresholds: { intervalMinutes: 5, run: checkThresholds },
    reconcileBalances: { intervalMinutes: 5, run: reconcileBalances },
  },
};
