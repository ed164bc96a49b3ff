import type { PageSection } from '../../layout/pageTypes';

export const TRANSFER_SECTIONS: PageSection[] = [];
