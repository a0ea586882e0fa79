import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { LocalDocument } from '../../types/services';
import { PDF_MIME_TYPE } from './downloads';

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export async function shareDocument({ uri }: LocalDocument): Promise<boolean> {
  const { success } = await Share.open({
    url: uri,
    type: PDF_MIME_TYPE,
    failOnCancel: false,
  });
  // Android reports a cancellation whenever the receiving app sets no result.
  // Counting every attempt there keeps a real share from escaping the audit.
  return success || Platform.OS === 'android';
}
