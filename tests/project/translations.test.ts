import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { APP_ERROR_CODES } from '../../domain/contract';
import { en } from '../../src/i18n/en';
import { ko } from '../../src/i18n/ko';

/** Maps each dotted key to its string. */
function flattenStrings(tree: object, prefix = ''): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(tree).map(([name, value]) =>
      typeof value === 'string'
        ? { [prefix + name]: value }
        : flattenStrings(value, `${prefix}${name}.`),
    ),
  );
}

function listPlaceholders(strings: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(strings).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count\b)\w+/g))].sort().join(),
    ]),
  );
}

/** One pattern for each dotted literal in the app; `${…}` matches any text. */
function readKeyPatterns(): RegExp[] {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(path.join('src', file), 'utf8'))
    .join('\n');
  return [...source.matchAll(/['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)['`]/g)].map(
    ([, literal]) =>
      new RegExp(
        `^${literal.replace(/\$\{[^}]*\}/g, '[\\w]+')}(_zero|_one|_other)?$`,
      ),
  );
}

const englishStrings = flattenStrings(en);
const koreanStrings = flattenStrings(ko);

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(koreanStrings)).toEqual(
    listPlaceholders(englishStrings),
  );
});

it('translates each error code that the app can receive, once', () => {
  const translatedCodes = Object.values(en).flatMap(area =>
    Object.keys(area.errors),
  );

  expect(translatedCodes.sort()).toEqual([...new Set(APP_ERROR_CODES)].sort());
});

it('has no unused key', () => {
  const patterns = readKeyPatterns();

  const unusedKeys = Object.keys(englishStrings).filter(
    key =>
      !/^\w+\.errors\./.test(key) &&
      !patterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
