import { illustrationPalette } from '../../../theme/illustrationPalette';
import { FerryIllustration } from './illustrations/FerryIllustration';
import { LeagueIllustration } from './illustrations/LeagueIllustration';
import { SkylineIllustration } from './illustrations/SkylineIllustration';
import { VaultIllustration } from './illustrations/VaultIllustration';

const { gold, skyline, vault, league } = illustrationPalette;

export const WELCOME_PAGES = [
  { name: 'won', Illustration: FerryIllustration, glowColor: gold.shade },
  {
    name: 'markets',
    Illustration: SkylineIllustration,
    glowColor: skyline.sky[1],
  },
  { name: 'custody', Illustration: VaultIllustration, glowColor: vault.sky[1] },
  {
    name: 'league',
    Illustration: LeagueIllustration,
    glowColor: league.podiumTop,
  },
] as const;

export const PAGE_COUNT = WELCOME_PAGES.length;

/** Maps any position on the endless strip into [0, PAGE_COUNT). */
export function wrapPosition(position: number): number {
  'worklet';
  return ((position % PAGE_COUNT) + PAGE_COUNT) % PAGE_COUNT;
}
