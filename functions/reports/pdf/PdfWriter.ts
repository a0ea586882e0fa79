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
const PAGE_HEIGHT = 841.89;
const MARGIN = 40;
const FOOTER_HEIGHT = 24;
const CELL_PADDING = 4;
export const CONTENT_WIDTH = 515;
const FOOTER_COLUMNS = [
  { width: CONTENT_WIDTH - 70 },
  { width: 70, isRightAligned: true },
];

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

interface Row {
  columns: Column[];
  cells: string[];
  styleName: StyleName;
  y: number;
  isShaded?: boolean;
}

/**
 * Writes rows of single-line cells down A4 pages. Rows are paginated first and
 * drawn by `finish`, so the page count is known without pdfkit buffering pages.
 */
export class PdfWriter {
  /** Runs at the top of each new page, to repeat a table's header. */
  onPageBreak: (() => void) | null = null;
  private readonly document: PDFKit.PDFDocument;
  private pageRows: Row[] = [];
  private readonly pages = [this.pageRows];
  private y = MARGIN;

  constructor(title: string, language: string) {
    this.document = new PDFDocument({
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      lang: language,
      info: { Title: title, Creator: 'Guinzé' },
    });
    this.document.registerFont('regular', FONT_FILES.regular);
    this.document.registerFont('bold', FONT_FILES.bold);
  }

  addSpace(height: number): void {
    this.y += height;
  }

  /** Starts a new page unless `height` points are left on this one. */
  reserveSpace(height: number): void {
    if (this.y + height > PAGE_HEIGHT - MARGIN - FOOTER_HEIGHT) {
      this.pageRows = [];
      this.pages.push(this.pageRows);
      this.y = MARGIN;
      this.onPageBreak?.();
    }
  }

  writeLine(text: string, styleName: StyleName): void {
    this.writeRow([{ width: CONTENT_WIDTH }], [text], styleName);
  }

  writeRow(columns: Column[], cells: string[], styleName: StyleName): void {
    this.appendRow({ columns, cells, styleName });
  }

  writeShadedRow(
    columns: Column[],
    cells: string[],
    styleName: StyleName
  ): void {
    this.appendRow({ columns, cells, styleName, isShaded: true });
  }

  finish(
    buildFooter: (pageNumber: number, pageCount: number) => [string, string]
  ): Promise<Buffer> {
    this.pages.forEach((rows, pageIndex) => {
      this.document.addPage();
      rows.forEach((row) => this.drawRow(row));
      this.drawRow({
        columns: FOOTER_COLUMNS,
        cells: buildFooter(pageIndex + 1, this.pages.length),
        styleName: 'note',
        y: PAGE_HEIGHT - MARGIN - STYLES.note.height,
      });
    });
    this.document.end();
    return buffer(this.document);
  }

  private appendRow(row: Omit<Row, 'y'>): void {
    const { height } = STYLES[row.styleName];
    this.reserveSpace(height);
    this.pageRows.push({ ...row, y: this.y });
    this.y += height;
  }

  private drawRow({ columns, cells, styleName, y: top, isShaded }: Row): void {
    const { font, size, color, height } = STYLES[styleName];
    if (isShaded) {
      this.document.rect(MARGIN, top, CONTENT_WIDTH, height).fill(COLORS.band);
    }
    this.document.font(font).fontSize(size).fillColor(color);
    const y = top + (height - size * 1.17) / 2;
    let x = MARGIN;
    columns.forEach(({ width, isRightAligned }, index) => {
      // pdfkit caches shaped text by word, and splits words at plain spaces only.
      const text = (cells[index] ?? '').replace(/[\r\n\t]+|\u00a0/g, ' ');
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
