import * as v from 'valibot';
import { MapsUnavailableError } from '../maps-client';

export interface TomTomResponse {
  status: number;
  /** The parsed JSON, or undefined if the body is not JSON, as with some 403 responses. */
  body: unknown;
}

const jsonSchema = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

/** The thrown error omits `url` and the cause, which hold the API key and a location. */
export async function sendRequest(url: string, timeoutMs: number): Promise<TomTomResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { signal });
    return { status: response.status, body: v.parse(jsonSchema, await response.text()) };
  } catch {
    throw new MapsUnavailableError(
      signal.aborted ? `TomTom request timed out: timeoutMs=${timeoutMs}` : 'TomTom is unreachable',
    );
  }
}

export function parseResponse<Schema extends v.GenericSchema>(
  schema: Schema,
  { status, body }: TomTomResponse,
): v.InferOutput<Schema> {
  if (status !== 200) {
    throw new MapsUnavailableError(`TomTom request failed: status=${status}`);
  }
  const result = v.safeParse(schema, body);
  if (!result.success) {
    throw new MapsUnavailableError(
      `TomTom response is invalid: field=${v.getDotPath(result.issues[0]) ?? 'body'}`,
    );
  }
  return result.output;
}
