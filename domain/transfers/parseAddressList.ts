import Papa from 'papaparse';
import type { AddressErrorCode } from '../addresses/types';
import type { Network } from '../reference/types';
import { validatePoolAddress } from './addressPool';

/** Longer than any word of a heading, and shorter than any address. */
const ADDRESS_LIKE_TEXT = /[A-Za-z0-9]{20}/;

interface AddressListError {
  lineNumber: number;
  text: string;
  code: AddressErrorCode | 'several_addresses_on_line';
}

export interface AddressList {
  /** Canonical and distinct, in file order. */
  addresses: string[];
  duplicateCount: number;
  /** The lines above the first address. */
  headings: string[];
  errors: AddressListError[];
}

function parseLine(
  network: Network,
  cells: string[],
): { address: string } | Omit<AddressListError, 'lineNumber'> {
  const validCells = cells.filter(
    cell => validatePoolAddress(network, cell).isValid,
  );
  if (validCells.length > 1) {
    return { text: cells.join(' '), code: 'several_addresses_on_line' };
  }
  const text =
    validCells[0] ??
    cells.find(cell => ADDRESS_LIKE_TEXT.test(cell)) ??
    cells.join(',');
  const result = validatePoolAddress(network, text);
  return result.isValid
    ? { address: result.address }
    : { text, code: result.code };
}

/**
 * Reads one address a line. Empty lines, other columns, and headings above
 * the first address are skipped; any other line without an address is an error.
 */
export function parseAddressList(network: Network, text: string): AddressList {
  const addresses: string[] = [];
  const headings: string[] = [];
  const errors: AddressListError[] = [];

  // Each line is parsed alone, so a title cannot hide the table's delimiter.
  text.split(/\r\n|\r|\n/).forEach((line, index) => {
    const [row = []] = Papa.parse<string[]>(line.trim()).data;
    const cells = row.map(cell => cell.trim()).filter(cell => cell !== '');
    if (cells.length === 0) {
      return;
    }
    if (
      addresses.length + errors.length === 0 &&
      !ADDRESS_LIKE_TEXT.test(line)
    ) {
      headings.push(cells.join(' '));
      return;
    }
    const result = parseLine(network, cells);
    if ('address' in result) {
      addresses.push(result.address);
    } else {
      errors.push({ lineNumber: index + 1, ...result });
    }
  });

  const distinctAddresses = [...new Set(addresses)];
  return {
    addresses: distinctAddresses,
    duplicateCount: addresses.length - distinctAddresses.length,
    headings,
    errors,
  };
}
