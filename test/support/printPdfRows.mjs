import { arrayBuffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument(await arrayBuffer(process.stdin)).promise;
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  const cellsByBaseline = new Map();
  for (const { str, transform } of items.filter((item) => item.str.trim())) {
    const baseline = transform[5];
    cellsByBaseline.set(baseline, [
      ...(cellsByBaseline.get(baseline) ?? []),
      str,
    ]);
  }
  cellsByBaseline.forEach((cells) => console.log(cells.join(' | ')));
}
