const URL_LIFETIME_MS = 60_000;

/** Saves `content` through the browser's downloads. */
export function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  // The browser reads the URL after `click` returns.
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
