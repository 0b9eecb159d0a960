// The numbering metadata is large. No mutator imports this module, so pages that show no phone
// number do not load it.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';
import * as v from 'valibot';

/** Emergency and helpline numbers such as 999, 112, 000 and 116123, which have no E.164 form. */
const SHORT_CODE_PATTERN = /^(1\d{1,5}|9\d\d|[2-8]11|0[69]\d|000)$/;

/** Spaces, brackets, dashes, and the invisible direction marks around a number copied on a phone. */
const SEPARATOR_PATTERN = /[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function removeSeparators(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '');
}

function getSupportedCountry(countryCode: string): CountryCode | undefined {
  return isSupportedCountry(countryCode) ? countryCode : undefined;
}

/** Converts `text`, as dialled from `countryCode`, to E.164 or a short code. Returns null if invalid. */
export function normalizePhoneNumber(text: string, countryCode: string): string | null {
  const compactText = removeSeparators(text);
  if (SHORT_CODE_PATTERN.test(compactText)) {
    return compactText;
  }
  const phoneNumber = parsePhoneNumberFromString(compactText, {
    defaultCountry: getSupportedCountry(countryCode),
    extract: false,
  });
  // E.164 has no extension, and dropping one would ring somebody else.
  return phoneNumber?.isValid() && phoneNumber.ext === undefined ? phoneNumber.number : null;
}

/** Formats a stored number as people in `countryCode` write it. */
export function formatPhoneNumber(phone: string, countryCode: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (phoneNumber === undefined) {
    return phone;
  }
  const nationalText = phoneNumber.formatNational();
  return normalizePhoneNumber(nationalText, countryCode) === phone
    ? nationalText
    : phoneNumber.formatInternational();
}

function describeInvalidNumber(text: string, countryCode: string): string {
  const compactText = removeSeparators(text);
  if (compactText === '') {
    return 'Enter a phone number.';
  }
  if (!/^\+?\d*$/.test(compactText)) {
    return 'Enter one phone number, with no letters or extension.';
  }
  const lengthProblem = validatePhoneNumberLength(compactText, getSupportedCountry(countryCode));
  const isIncomplete = [1, 2, 3, 4, 5, 6].some(
    (missingDigitCount) =>
      normalizePhoneNumber(compactText + '0'.repeat(missingDigitCount), countryCode) !== null,
  );
  if (lengthProblem === 'TOO_SHORT' || isIncomplete) {
    return 'This number is too short. Check for missing digits.';
  }
  if (lengthProblem === 'TOO_LONG') {
    return 'This number is too long. Check for extra digits.';
  }
  return 'This number does not exist. Check the area code. For another country, start with + and its code.';
}

/** A form field that accepts a number as people type it, and outputs its stored form. */
export function createTypedPhoneNumberSchema(countryCode: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const phone = normalizePhoneNumber(dataset.value, countryCode);
      if (phone === null) {
        addIssue({ message: describeInvalidNumber(dataset.value, countryCode) });
        return NEVER;
      }
      return phone;
    }),
  );
}
