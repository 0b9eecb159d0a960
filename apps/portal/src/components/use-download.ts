import { getErrorMessage } from '@daily-routine/client/api/error-message';
import { useClient } from '@daily-routine/client/client-context';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { useMutation } from '@tanstack/react-query';
import { showErrorToast, showSuccessToast } from './toasts';

interface DownloadRequest {
  path: string;
  fileName: string;
}

interface Download {
  downloadFile: (request: DownloadRequest) => void;
  isDownloading: boolean;
}

function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

/** Downloads a file from the API, which a link cannot do because it sends no access token. */
export function useDownload(timeoutMs: number): Download {
  const { api } = useClient();
  const { mutate, isPending } = useMutation({
    async mutationFn({ path, fileName }: DownloadRequest) {
      const file = await api.sendRequest({
        method: 'GET',
        path,
        timeoutMs,
        readBody: (response) => response.blob(),
      });
      saveFile(file, fileName);
    },
    onSuccess: () => showSuccessToast('The file is in your downloads'),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  return { downloadFile: mutate, isDownloading: isPending };
}
