import { downloadFile } from './downloadFile';
import { writeSpreadsheet, type OutputSheet } from './writeSpreadsheet';
// Not imported on use: saving a roster's passwords must not need the network.

export async function downloadSpreadsheet(
  fileName: string,
  sheets: readonly OutputSheet[]
): Promise<void> {
  downloadFile(fileName, writeSpreadsheet(sheets));
}
