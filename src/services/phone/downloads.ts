import BlobUtil from 'react-native-blob-util';
import { MINUTE_MS } from '../../../domain/calendar';
import { Refusal } from '../../../domain/refusal';
import type { LocalDocument } from '../../types/services';

export const PDF_MIME_TYPE = 'application/pdf';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

// The cache is private, is never backed up, and is the one internal directory
// that react-native-share's file provider serves.
function getDownloadDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/documents`;
}

/** Returns a name that is one path segment and needs no escaping in a URI. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w.-]+/g, '-');
}

export function getDownloadPath(fileName: string): string {
  return `${getDownloadDirectory()}/${sanitizeFileName(fileName)}`;
}

/** Writes the response body to `path`, and resolves to the HTTP status. */
function fetchToFile(url: string, path: string): Promise<number> {
  return new Promise((resolve, reject) => {
    // The native error is dropped because it may quote the signed `url`.
    const rejectRequest = (): void =>
      reject(new Refusal('unreachable', 'The PDF request failed or timed out'));
    const request = BlobUtil.config({ path }).fetch('GET', url);
    // On Android the library sets no read timeout for a download to a file.
    const timer = setTimeout(() => {
      request.cancel();
      rejectRequest();
    }, DOWNLOAD_TIMEOUT_MS);
    request
      .then((response) => resolve(response.info().status), rejectRequest)
      .finally(() => clearTimeout(timer));
  });
}

export async function downloadPdf(
  url: string,
  fileName: string
): Promise<LocalDocument> {
  const path = getDownloadPath(fileName);
  const status = await fetchToFile(url, path);
  if (status !== 200) {
    throw new Refusal('unexpected', `The PDF request returned HTTP ${status}`);
  }
  return { uri: `file://${path}`, fileName: sanitizeFileName(fileName) };
}

export async function deleteDownloads(): Promise<void> {
  const directory = getDownloadDirectory();
  if (await BlobUtil.fs.exists(directory)) {
    await BlobUtil.fs.unlink(directory);
  }
}
