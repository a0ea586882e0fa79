import { Refusal } from '../../../domain/refusal';
import type { DocumentStore } from '../../../src/types/services';
import { recordDeviceEvent } from './deviceEvents';

const objectUrls: string[] = [];

export const documents: DocumentStore = {
  async downloadPdf(url, fileName) {
    const response = await fetch(url).catch(() => {
      throw new Refusal('unreachable', 'The PDF request failed');
    });
    if (!response.ok) {
      throw new Refusal(
        'unexpected',
        `The PDF request returned HTTP ${response.status}`
      );
    }
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.push(uri);
    return { uri, fileName };
  },
  async shareDocument({ fileName }) {
    recordDeviceEvent('shareDocument', fileName);
  },
  async saveDocument({ uri, fileName }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileName,
    }).click();
    return true;
  },
  async deleteDownloads() {
    objectUrls.splice(0).forEach(URL.revokeObjectURL);
    recordDeviceEvent('deleteDownloads');
  },
};
