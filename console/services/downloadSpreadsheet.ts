import { downloadFile } from './downloadFile';
import type { OutputSheet } from './spreadsheet';

export async function downloadSpreadsheet(
  fileName: string,
  sheets: readonly OutputSheet[]
): Promise<void> {
  // Imported on use, to keep SheetJS out of the console's first load.
  const { writeSpreadsheet } = await import('./spreadsheet');
  downloadFile(fileName, writeSpreadsheet(sheets));
}
