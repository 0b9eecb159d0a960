import { MINUTE_MS } from '@daily-routine/domain/common/dates';

/** Hands `file` to the browser as a download. */
export function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
