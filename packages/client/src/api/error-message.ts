import { ApiError, NetworkError } from './errors';

/** Describes a failed request to the user. `messagesByCode` adds a feature's own error codes. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  if (error instanceof NetworkError) {
    return "Can't connect right now. Check the internet connection, then try again.";
  }
  const apiMessage =
    error instanceof ApiError
      ? (messagesByCode[error.code] ?? getApiErrorMessage(error))
      : undefined;
  return apiMessage ?? 'Something went wrong. Please try again.';
}

function getApiErrorMessage(error: ApiError): string | undefined {
  switch (error.status) {
    case 400:
      // Schema messages are written for users.
      return error.field === undefined ? undefined : error.message;
    case 403:
      return 'This account cannot do that.';
    case 404:
      return 'That is not there any more.';
    case 429:
      return 'That was too many tries. Wait a few minutes, then try again.';
    default:
      return undefined;
  }
}
