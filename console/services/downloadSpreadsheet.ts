import { downloadFile } from './downloadFile';
// Not imported on use: saving a roster's passwords must not need the network.
import { writeSpreadsheet, type OutputSheet } from './spreadsheet';

export async function downloadSpreadsheet(
  fileName: string,
  sheets: readonly OutputSheet[]
): Promise<void> {
  downloadFile(fileName, writeSpreadsheet(sheets));
}
