import { getErrorMessage } from '@daily-routine/client/api/error-message';
import { ApiError } from '@daily-routine/client/api/errors';
import { useClient } from '@daily-routine/client/client-context';
import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
} from '@daily-routine/domain/api/endpoint';
import type { Outcome } from '@daily-routine/domain/sync/schemas';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

const ADMIN_QUERY_KEY = 'admin';

const errorMessagesByCode = {
  last_admin: 'This is the only administrator. Invite another one first.',
  child_exists: 'This household already has a child. Each child needs their own household.',
  cannot_invite: 'This account is disabled or has no email address.',
};

/** A list keeps showing its previous page or search while the next one loads. */
export function useAdminQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
): UseQueryResult<EndpointResponse<E>> {
  const { api } = useClient();
  return useQuery({
    queryKey: [ADMIN_QUERY_KEY, endpoint.path, request],
    queryFn: () => api.callEndpoint(endpoint, request),
    placeholderData: endpoint.query === undefined ? undefined : keepPreviousData,
  });
}

interface AdminAction<E extends Endpoint> {
  /** Never rejects. */
  submitRequest(request: EndpointRequest<E>): Promise<Outcome>;
  isSaving: boolean;
  errorMessage: string | null;
}

/** Calls `endpoint`, then reloads what the admin pages show. */
export function useAdminAction<E extends Endpoint>(
  endpoint: E,
  onSuccess: (response: EndpointResponse<E>) => void,
): AdminAction<E> {
  const { api } = useClient();
  const queryClient = useQueryClient();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (request: EndpointRequest<E>) => api.callEndpoint(endpoint, request),
    onSuccess,
    // A refusal often means that another administrator changed something, so it reloads too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [ADMIN_QUERY_KEY] }),
  });

  return {
    submitRequest: (request) =>
      mutateAsync(request).then((): Outcome => ({ status: 'applied' }), convertToRejection),
    isSaving: isPending,
    errorMessage: error && getErrorMessage(error, errorMessagesByCode),
  };
}

function convertToRejection(error: unknown): Outcome {
  const message = getErrorMessage(error, errorMessagesByCode);
  return error instanceof ApiError
    ? { status: 'rejected', message, code: error.code, field: error.field }
    : { status: 'rejected', message, code: 'unreachable' };
}
