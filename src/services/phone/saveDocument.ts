import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import Share from 'react-native-share';
import type { LocalDocument } from '../../types/services';
import { getDownloadPath, PDF_MIME_TYPE } from './downloads';

// From Android 10, adding a file to Downloads needs no permission.
const SCOPED_STORAGE_API_LEVEL = 29;

async function requestDownloadsAccess(): Promise<boolean> {
  if (Number(Platform.Version) >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const status = await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
  return status === RESULTS.GRANTED;
}

async function saveToDownloads({ fileName }: LocalDocument): Promise<boolean> {
  if (!(await requestDownloadsAccess())) {
    return false;
  }
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name: fileName, parentFolder: 'Guinze', mimeType: PDF_MIME_TYPE },
    'Download',
    getDownloadPath(fileName)
  );
  return true;
}

async function saveToFiles({ uri }: LocalDocument): Promise<boolean> {
  try {
    await Share.open({ url: uri, saveToFiles: true });
    return true;
  } catch (error) {
    // The Files picker rejects on cancellation, whatever `failOnCancel` is.
    if ((error as { code?: string }).code === 'CANCELLED') {
      return false;
    }
    throw error;
  }
}

export const saveDocument =
  Platform.OS === 'android' ? saveToDownloads : saveToFiles;
