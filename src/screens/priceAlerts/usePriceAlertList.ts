import { useMemo } from 'react';
import {
  queryActiveAlerts,
  queryFiredAlerts,
} from '../../../domain/priceAlerts/queries';
import type { PriceAlert } from '../../../domain/priceAlerts/types';
import { combineLoadables, type Loadable } from '../../hooks/loadable';
import { useUserQuery } from '../../hooks/useLiveData';

export interface SectionHeading {
  id: PriceAlert['state'];
  alertCount: number;
}

type AlertListItem = SectionHeading | PriceAlert;

export function isSectionHeading(item: AlertListItem): item is SectionHeading {
  return 'alertCount' in item;
}

function createSection(
  id: PriceAlert['state'],
  alerts: PriceAlert[],
): AlertListItem[] {
  return alerts.length === 0
    ? []
    : [{ id, alertCount: alerts.length }, ...alerts];
}

function compareActiveAlerts(a: PriceAlert, b: PriceAlert): number {
  return (
    a.marketId.localeCompare(b.marketId) || b.priceSortKey - a.priceSortKey
  );
}

/** Active alerts by market and price, then the latest fired ones. */
export function usePriceAlertList(): Loadable<AlertListItem[]> {
  const active = useUserQuery(queryActiveAlerts);
  const fired = useUserQuery(queryFiredAlerts);
  const items = useMemo(
    () =>
      active.data &&
      fired.data && [
        ...createSection('active', [...active.data].sort(compareActiveAlerts)),
        ...createSection('fired', fired.data),
      ],
    [active.data, fired.data],
  );
  return combineLoadables([active, fired], items);
}
