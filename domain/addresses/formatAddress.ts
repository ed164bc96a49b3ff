/** Enough on each side to tell two addresses with one prefix apart. */
const ABBREVIATION_SIDE_LENGTH = 6;

/** Groups of four are easier to compare with another screen. Display only. */
export function groupAddress(address: string): string {
  return address.replace(/.{4}(?=.)/g, '$& ');
}

/** Also suits a transaction hash. */
export function abbreviateAddress(address: string): string {
  return `${address.slice(0, ABBREVIATION_SIDE_LENGTH)}…${address.slice(-ABBREVIATION_SIDE_LENGTH)}`;
}
