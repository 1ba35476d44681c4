// PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
// White space, dashes, the minus sign, and the zero-width characters that pasted text carries.
const IDENTIFIER_SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212]/gu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;

const REG_NO_PATTERN = /^[\p{L}\p{Nd}]{2,7}$/u;
const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

/** Normalizes multi-line text, such as a note or a description. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Normalizes single-line text, such as the name of a facility. */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/\s+/g, ' ');
}

/** Normalizes a registration number, a VIN, or a search for part of either. */
export function normalizeIdentifier(identifier: string): string {
  return normalizeText(identifier)
    .normalize('NFKC')
    .replace(IDENTIFIER_SEPARATORS, '')
    .toUpperCase();
}

export function normalizeEmail(email: string): string {
  return normalizeText(email.replace(FORMAT_CHARACTERS, '')).toLowerCase();
}

export function isValidRegNo(normalizedRegNo: string): boolean {
  return REG_NO_PATTERN.test(normalizedRegNo);
}

export function isValidVin(normalizedVin: string): boolean {
  return VIN_PATTERN.test(normalizedVin);
}

/** Returns the VIN in a barcode, or null. Labels of imported cars prefix the VIN with "I". */
export function parseVinBarcode(barcodeData: string): string | null {
  const vin = normalizeIdentifier(barcodeData).replace(/^I/, '');
  return isValidVin(vin) ? vin : null;
}
