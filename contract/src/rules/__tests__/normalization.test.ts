import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  normalizeEmail,
  normalizeIdentifier,
  normalizeName,
  normalizeText,
  parseVinBarcode,
} from '../normalization';

const VIN = 'YV1UZK5V8N1234567';

test.each([
  ['lower case and a hyphen', 'abc-123', 'ABC123'],
  ['spaces', ' abc 123\n', 'ABC123'],
  ['a no-break space', 'ABC\u00A0123', 'ABC123'],
  ['an en dash', 'ABC–123', 'ABC123'],
  ['a minus sign', 'ABC\u2212123', 'ABC123'],
  ['zero-width characters', '\u200EABC\u200B123', 'ABC123'],
  ['full-width characters', 'ＡＢＣ１２３', 'ABC123'],
  ['a Swedish letter', 'åsa 1', 'ÅSA1'],
  ['a decomposed letter', 'a\u030Asa 1', 'ÅSA1'],
  ['Cyrillic letters', 'ав 123', 'АВ123'],
])('an identifier with %s is normalized', (_description, input, expected) => {
  expect(normalizeIdentifier(input)).toBe(expected);
});

test.each(['Anna@Example.com', 'anna@example.com ', '\u200Banna@example.com\n'])(
  'the address %j is anna@example.com',
  (input) => {
    expect(normalizeEmail(input)).toBe('anna@example.com');
  },
);

test('a name becomes one trimmed line', () => {
  expect(normalizeName('  Wash \t bay\r\n2 ')).toBe('Wash bay 2');
});

test('text keeps its line breaks, as line feeds', () => {
  expect(normalizeText('Brakes\r\n\r\nTyres\rOil\n')).toBe('Brakes\n\nTyres\nOil');
});

test('text loses the characters that PostgreSQL cannot store', () => {
  expect(normalizeText('a\0b\uD800c')).toBe('abc');
});

test('text keeps emoji sequences', () => {
  expect(normalizeText('Done 👩‍🔧')).toBe('Done 👩‍🔧');
});

test.each([normalizeText, normalizeName])('applying %o twice changes nothing', (normalize) => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(normalize(normalize(text))).toBe(normalize(text));
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  [VIN, VIN],
  [`I${VIN}`, VIN],
  [` ${VIN.toLowerCase()}\n`, VIN],
  [VIN.slice(1), null],
  ['https://example.com', null],
])('the barcode %j gives the VIN %j', (barcodeData, expected) => {
  expect(parseVinBarcode(barcodeData)).toBe(expected);
});
