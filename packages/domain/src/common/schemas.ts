import * as v from 'valibot';
import { isValidDate, isValidTimeZone } from './dates';

export const uuidSchema = v.pipe(v.string(), v.uuid('Expected a UUID.'), v.toLowerCase());

/** A calendar date, `YYYY-MM-DD`. Dates in this form sort as strings. */
export const dateSchema = v.pipe(
  v.string('Choose a date.'),
  v.check(isValidDate, 'Choose a date.'),
);

/** A wall-clock time, `HH:mm`. */
export const timeSchema = v.pipe(v.string('Choose a time.'), v.isoTime('Choose a time.'));

/** An instant, normalized to the form of `Date.toISOString`, which sorts as a string. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp('Expected an ISO 8601 timestamp.'),
  v.check(
    (text) => isValidDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    'Expected an existing date and time.',
  ),
  v.transform((text) => new Date(text).toISOString()),
);

export const timeZoneSchema = v.pipe(
  v.string('Choose a time zone.'),
  v.trim(),
  v.check(isValidTimeZone, 'Choose a time zone, such as Europe/London.'),
);

/** An ISO 3166-1 alpha-2 code. */
export const countryCodeSchema = v.pipe(
  v.string('Choose a country.'),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{2}$/, 'Choose a country.'),
);

export const emailSchema = v.pipe(
  v.string('Enter an email address.'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter an email address.'),
  v.maxLength(254, 'An email address can have up to 254 characters.'),
  v.rfcEmail('Enter an email address like name@example.org.'),
);

/** A stored number: E.164, or a short code such as 999. Forms normalize typed numbers to this. */
export const phoneNumberSchema = v.pipe(
  v.string(),
  v.regex(/^(\+[1-9]\d{6,14}|\d{2,6})$/, 'Expected an E.164 phone number or a short code.'),
);

/** The id of a catalog picture, or `photo:<uuid>` for a household's own photo. */
export const pictureSchema = v.pipe(
  v.string('Choose a picture.'),
  v.regex(/^([a-z0-9-]{1,60}|photo:[0-9a-f-]{36})$/, 'Choose a picture.'),
);

/** 32 bytes in lowercase hexadecimal: a key, digest or signature. */
export const hex256Schema = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{64}$/, 'Expected 64 lowercase hexadecimal digits.'),
);

/** Removes U+0000 and unpaired surrogates, which PostgreSQL cannot store. */
function removeUnstorableCharacters(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '');
}

/** Trimmed text of up to `maxLength` code points, possibly empty. `label` is like "a note". */
export function createOptionalTextSchema(
  label: string,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(`Enter ${label}.`),
    v.transform(removeUnstorableCharacters),
    v.trim(),
    v.check(
      (text) => [...text].length <= maxLength,
      `Enter ${label} of up to ${maxLength} characters.`,
    ),
  );
}

/** Trimmed text of 1 to `maxLength` code points. `label` is like "a title". */
export function createTextSchema(label: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(createOptionalTextSchema(label, maxLength), v.nonEmpty(`Enter ${label}.`));
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}
