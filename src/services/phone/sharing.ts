import Share from 'react-native-share';
import type { LocalDocument } from '../../types/services';
import { PDF_MIME_TYPE } from './downloads';

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export async function shareDocument({ uri }: LocalDocument): Promise<void> {
  await Share.open({ url: uri, type: PDF_MIME_TYPE, failOnCancel: false });
}
