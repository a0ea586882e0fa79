import type { DocumentStore } from '../../types/services';
import { deleteDownloads, downloadPdf } from './downloads';
import { saveDocument } from './saveDocument';
import { shareDocument } from './sharing';

export const documents: DocumentStore = {
  downloadPdf,
  shareDocument,
  saveDocument,
  deleteDownloads,
};
