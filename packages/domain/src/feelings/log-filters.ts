import * as v from 'valibot';
import { createOptionalTextSchema, dateSchema } from '../common/schemas';
import { emotionSchema, intensitySchema, tagLabelSchema, type LogEntry } from './schemas';

export const MAX_SEARCH_LENGTH = 100;

/** Parses the query parameters of the API and of the portal's URL. Lists are comma-separated. */
export const logFiltersSchema = v.partial(
  v.object({
    startDate: dateSchema,
    endDate: dateSchema,
    emotions: v.pipe(
      v.string(),
      v.transform((text) => text.split(',')),
      v.array(emotionSchema),
    ),
    intensities: v.pipe(
      v.string(),
      v.transform((text) => text.split(',').map(Number)),
      v.array(intensitySchema),
    ),
    tag: tagLabelSchema,
    /** Literal text that the note contains, ignoring case and the form of apostrophes. */
    search: createOptionalTextSchema('a search', MAX_SEARCH_LENGTH),
  }),
);

/** An absent or empty filter matches every entry. */
export type LogFilters = v.InferOutput<typeof logFiltersSchema>;

/** The inverse of `logFiltersSchema`. Omits the filters that are absent or empty. */
export function serializeLogFilters(filters: LogFilters): Record<string, string> {
  const parameters = Object.entries(filters).map(
    ([name, value]) => [name, String(value ?? '').trim()] as const,
  );
  return Object.fromEntries(parameters.filter(([, text]) => text !== ''));
}

/** Parses `parameters` and drops the invalid ones, so that a mistyped link still opens. */
export function parseLogFilters(parameters: Record<string, string>): LogFilters {
  const validParameters = Object.entries(parameters).filter(
    ([name, text]) => v.safeParse(logFiltersSchema, { [name]: text }).success,
  );
  return v.parse(logFiltersSchema, Object.fromEntries(validParameters));
}

/** A phone's keyboard types U+2019 where a computer's types U+0027. */
function normalizeSearchText(text: string): string {
  return text.trim().toLowerCase().replaceAll('’', "'");
}

/** Filters a snapshot's entries. The server applies the same conditions to all history in SQL. */
export function matchesLogFilters(entry: LogEntry, filters: LogFilters): boolean {
  const { startDate, endDate, emotions = [], intensities = [], tag, search = '' } = filters;
  return (
    (startDate === undefined || entry.date >= startDate) &&
    (endDate === undefined || entry.date <= endDate) &&
    (emotions.length === 0 || emotions.includes(entry.emotion)) &&
    (intensities.length === 0 || intensities.includes(entry.intensity)) &&
    (tag === undefined || entry.tags.includes(tag)) &&
    normalizeSearchText(entry.note).includes(normalizeSearchText(search))
  );
}
