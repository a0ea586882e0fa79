import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { PdfViewProps } from '../../../src/types/services';

const PAGE_STYLE = { width: '100%', marginBottom: 8 };

async function renderPages(uri: string): Promise<string[]> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await pdfjs.getDocument(uri).promise;
  const imageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const { width, height } = viewport;
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    await page.render({ canvas, viewport }).promise;
    imageUrls.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return imageUrls;
}

export function PdfView({
  document: { uri },
  onError,
}: PdfViewProps): ReactElement {
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(uri).then(setImageUrls, (error) => reportError(error));
  }, [uri]);
  return (
    <ScrollView tabIndex={0}>
      {imageUrls.map((imageUrl, index) => (
        <img
          key={index}
          alt={`Page ${index + 1}`}
          src={imageUrl}
          style={PAGE_STYLE}
        />
      ))}
    </ScrollView>
  );
}
