import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

// The built-in PDF fonts lack ɓ, ɗ, ƴ, ɲ and ŋ, and drop them without an error.
const FONT_FILES = {
  regular: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};
const COLORS = {
  text: '#1a1a1a',
  muted: '#565b63',
  accent: '#1757c2',
  band: '#eef1f6',
};
const MARGIN = 40;
const FOOTER_HEIGHT = 24;
const CELL_PADDING = 4;
export const CONTENT_WIDTH = 515;

const STYLES = {
  title: { font: 'bold', size: 17, color: COLORS.accent, height: 28 },
  heading: { font: 'bold', size: 11, color: COLORS.text, height: 18 },
  body: { font: 'regular', size: 9.5, color: COLORS.text, height: 16 },
  strong: { font: 'bold', size: 9.5, color: COLORS.text, height: 19 },
  row: { font: 'regular', size: 7.5, color: COLORS.text, height: 12 },
  strongRow: { font: 'bold', size: 7.5, color: COLORS.text, height: 16 },
  note: { font: 'regular', size: 7.5, color: COLORS.muted, height: 12 },
} as const;

type StyleName = keyof typeof STYLES;

export interface Column {
  width: number;
  /** Right-aligned cells hold amounts, which are never truncated. */
  isRightAligned?: boolean;
}

/** Writes rows of single-line cells down A4 pages. */
export class PdfWriter {
  /** Runs at the top of each new page, to repeat a table's header. */
  onPageBreak: (() => void) | null = null;
  private readonly document: PDFKit.PDFDocument;
  private readonly output: Promise<Buffer>;
  private styleName: StyleName | null = null;
  private y = MARGIN;

  constructor(title: string, language: string) {
    this.document = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      lang: language,
      info: { Title: title, Creator: 'Guinzé' },
    });
    this.document.registerFont('regular', FONT_FILES.regular);
    this.document.registerFont('bold', FONT_FILES.bold);
    this.output = buffer(this.document);
  }

  addSpace(height: number): void {
    this.y += height;
  }

  /** Starts a new page unless `height` points are left on this one. */
  reserveSpace(height: number): void {
    if (this.y + height > this.document.page.height - MARGIN - FOOTER_HEIGHT) {
      this.document.addPage();
      this.styleName = null;
      this.y = MARGIN;
      this.onPageBreak?.();
    }
  }

  writeLine(text: string, styleName: StyleName): void {
    this.writeRow([{ width: CONTENT_WIDTH }], [text], styleName);
  }

  writeRow(columns: Column[], cells: string[], styleName: StyleName): void {
    this.reserveSpace(STYLES[styleName].height);
    this.drawCells(columns, cells, styleName);
    this.y += STYLES[styleName].height;
  }

  writeShadedRow(
    columns: Column[],
    cells: string[],
    styleName: StyleName
  ): void {
    const { height } = STYLES[styleName];
    this.reserveSpace(height);
    this.document.rect(MARGIN, this.y, CONTENT_WIDTH, height).fill(COLORS.band);
    this.styleName = null;
    this.writeRow(columns, cells, styleName);
  }

  finish(
    buildFooter: (pageNumber: number, pageCount: number) => [string, string]
  ): Promise<Buffer> {
    const columns = [
      { width: CONTENT_WIDTH - 70 },
      { width: 70, isRightAligned: true },
    ];
    const pageCount = this.document.bufferedPageRange().count;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      this.document.switchToPage(pageIndex);
      this.styleName = null;
      this.y = this.document.page.height - MARGIN - STYLES.note.height;
      this.drawCells(columns, buildFooter(pageIndex + 1, pageCount), 'note');
    }
    this.document.end();
    return this.output;
  }

  private drawCells(
    columns: Column[],
    cells: string[],
    styleName: StyleName
  ): void {
    const { font, size, color, height } = STYLES[styleName];
    if (styleName !== this.styleName) {
      this.document.font(font).fontSize(size).fillColor(color);
      this.styleName = styleName;
    }
    const y = this.y + (height - size * 1.17) / 2;
    let x = MARGIN;
    columns.forEach(({ width, isRightAligned }, index) => {
      const text = (cells[index] ?? '').replace(/[\r\n\t]+/g, ' ');
      if (isRightAligned) {
        const textX =
          x + width - CELL_PADDING - this.document.widthOfString(text);
        this.document.text(text, textX, y, { lineBreak: false });
      } else {
        const fitted = this.truncateText(text, width - CELL_PADDING);
        this.document.text(fitted, x + CELL_PADDING, y, { lineBreak: false });
      }
      x += width;
    });
  }

  private truncateText(text: string, maxWidth: number): string {
    const width = this.document.widthOfString(text);
    if (width <= maxWidth) {
      return text;
    }
    const keptLength = Math.floor((text.length * maxWidth) / width) - 2;
    return this.truncateText(
      `${text.slice(0, Math.max(keptLength, 0))}…`,
      maxWidth
    );
  }
}
