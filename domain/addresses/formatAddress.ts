import { splitIntoGroups } from '../format/splitIntoGroups';

/** Enough on each side to tell two addresses with one prefix apart. */
const ABBREVIATION_SIDE_LENGTH = 6;

/** For display only: the result contains spaces. */
export function groupAddress(address: string): string {
  return splitIntoGroups(address).join(' ');
}

/** Also suits a transaction hash. */
export function abbreviateAddress(address: string): string {
  return `${address.slice(0, ABBREVIATION_SIDE_LENGTH)}…${address.slice(-ABBREVIATION_SIDE_LENGTH)}`;
}
