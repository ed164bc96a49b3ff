import type { PageSection } from '../../layout/pageTypes';

export const COMMUNITY_SECTIONS: PageSection[] = [];
