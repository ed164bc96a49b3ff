import { trimPastedText } from './trimPastedText';

export interface UriParts {
  /** Lower case. */
  scheme: string;
  path: string;
  /** By lower-case name: QR codes in alphanumeric mode are upper case. */
  parameters: Map<string, string>;
}

/** Some wallets write `//` after the scheme. */
const URI_PATTERN = /^([a-z+]+):(?:\/\/)?([^?]*)\??(.*)$/i;

/** `URLSearchParams` would turn a malformed escape into a different memo. */
function hasValidEscapes(query: string): boolean {
  try {
    decodeURIComponent(query);
    return true;
  } catch {
    return false;
  }
}

/** Returns undefined if `text` is malformed or repeats a parameter. */
export function splitUri(text: string): UriParts | undefined {
  const [, scheme, path = '', query = ''] =
    URI_PATTERN.exec(trimPastedText(text)) ?? [];
  if (scheme === undefined || !hasValidEscapes(query)) {
    return undefined;
  }
  const entries = [...new URLSearchParams(query)];
  const parameters = new Map(
    entries.map(([name, value]) => [name.toLowerCase(), value]),
  );
  return parameters.size === entries.length
    ? { scheme: scheme.toLowerCase(), path, parameters }
    : undefined;
}
