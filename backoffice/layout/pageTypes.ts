import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';
import type { QueueName } from '../../domain/staff/types';

/** One entry of the sidebar. */
export interface PageDefinition {
  /** Absolute, such as `/identity`. */
  path: string;
  label: string;
  Icon: LucideIcon;
  Component: ComponentType;
  /** Shown at `<path>/<id>`. */
  DetailComponent?: ComponentType<{ id: string }>;
  /** Shows that queue's count in the sidebar and on the overview. */
  queue?: QueueName;
}

export interface PageSection {
  title: string;
  pages: PageDefinition[];
}
