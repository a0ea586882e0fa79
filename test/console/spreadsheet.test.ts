import { CFB, read, utils, write } from '@e965/xlsx';
import { readSpreadsheet } from '../../console/services/readSpreadsheet';
import { writeSpreadsheet } from '../../console/services/writeSpreadsheet';
import { MAX_IMPORT_FILE_BYTES } from '../../domain/limits';
import { catchTableError } from '../support/tables';

const readCells = (bytes) =>
  readSpreadsheet(bytes)[0].rows.map(({ cells }) => cells);
const getCause = (bytes) => catchTableError(() => readSpreadsheet(bytes)).cause;

function buildWorkbook(cell, bookType = 'xlsx', date1904 = false) {
  const workbook = utils.book_new(utils.aoa_to_sheet([[cell]]));
  workbook.Workbook = { WBProps: { date1904 } };
  return write(workbook, { type: 'buffer', bookType });
}

function editSheetXml(editXml) {
  const archive = CFB.read(buildWorkbook('A'), { type: 'buffer' });
  const path = '/xl/worksheets/sheet1.xml';
  const xml = editXml(CFB.find(archive, path).content.toString());
  CFB.utils.cfb_add(archive, path, Buffer.from(xml));
  return CFB.write(archive, { type: 'buffer', fileType: 'zip' });
}

describe.each(['xls', 'xlsx'])('%s cells', (bookType) => {
  test.each([
    [46392.77085648148, 'm/d/yy h:mm', { day: '2027-01-05', time: '18:30:02' }],
    [46392, 'dd/mm/yyyy hh:mm', { day: '2027-01-05', time: '00:00:00' }],
    [46392, 'dd/mm/yyyy', { day: '2027-01-05', time: null }],
    [0.5, 'hh:mm', { day: null, time: '12:00:00' }],
    [451, '000000', '000451'],
    [0.075, '0.0%', '7.5%'],
    [90000000005, '0.00E+00', 90000000005],
    [612.75, '#,##0 "GNF"', 612.75],
  ])('reads %p in the format %s', (value, format, expected) => {
    expect(
      readCells(buildWorkbook({ t: 'n', v: value, z: format }, bookType))
    ).toEqual([[expected]]);
  });

  test('applies the 1904 date system', () => {
    const bytes = buildWorkbook(
      { t: 'n', v: 44930, z: 'dd/mm/yyyy' },
      bookType,
      true
    );
    expect(readCells(bytes)).toEqual([[{ day: '2027-01-05', time: null }]]);
  });

  test('reads an error cell as its text, not as its numeric code', () => {
    expect(readCells(buildWorkbook({ t: 'e', v: 0x07 }, bookType))).toEqual([
      ['#DIV/0!'],
    ]);
  });

  test('accepts a Uint8Array that is not a Buffer', () => {
    expect(readCells(new Uint8Array(buildWorkbook('Ɓaari', bookType)))).toEqual(
      [['Ɓaari']]
    );
  });
});

describe('a range that claims a million rows', () => {
  const extendRange = (xml) => xml.replace('ref="A1"', 'ref="A1:XFD1048576"');

  test('gives only its filled rows', () => {
    expect(readCells(editSheetXml(extendRange))).toEqual([['A']]);
  });

  test('keeps a row far below the others', () => {
    const row = '<row r="900000"><c r="A900000"><v>5</v></c></row>';
    const bytes = editSheetXml((xml) =>
      extendRange(xml).replace('</sheetData>', `${row}$&`)
    );
    expect(readCells(bytes)).toEqual([['A'], [5]]);
  });
});

describe('CSV', () => {
  test('keeps fields as text, and counts empty rows in row numbers', () => {
    expect(readSpreadsheet(Buffer.from('\n\n007;05/01/2027;Keïta\n'))).toEqual([
      {
        name: null,
        rows: [{ rowNumber: 3, cells: ['007', '05/01/2027', 'Keïta'] }],
      },
    ]);
  });

  test.each([
    ['Windows-1252', Buffer.from('Keïta;Succès\n', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffKeïta\tSuccès\n', 'utf16le')],
  ])('decodes %s', (_encoding, bytes) => {
    expect(readCells(bytes)).toEqual([['Keïta', 'Succès']]);
  });

  test.each(['', ';;\r\n \r\n'])('refuses the empty file %p', (text) => {
    expect(getCause(Buffer.from(text))).toBe('emptyFile');
  });

  test('refuses millions of lines', () => {
    expect(getCause(Buffer.alloc(10_000_000, 'a\n'))).toBe('tooManyRows');
  });
});

describe('the size limit', () => {
  test('accepts 50 MB', () => {
    const archive = CFB.read(buildWorkbook('A'), { type: 'buffer' });
    const writePadded = (byteCount) => {
      CFB.utils.cfb_add(archive, '/padding', Buffer.alloc(byteCount));
      return CFB.write(archive, { type: 'buffer', fileType: 'zip' });
    };
    const bytes = writePadded(
      MAX_IMPORT_FILE_BYTES - writePadded(1).length + 1
    );
    expect(bytes.length).toBe(50_000_000);
    expect(readCells(bytes)).toEqual([['A']]);
  });

  test('refuses one byte more', () => {
    expect(getCause(new Uint8Array(MAX_IMPORT_FILE_BYTES + 1))).toBe(
      'fileTooLarge'
    );
  });
});

test('writes numbers as numbers and text as text, never as a formula', () => {
  const values = ['=1+1', '@SUM(A1)', '007', '<b>Ɓaari</b>', -504410, 612.75];
  const bytes = writeSpreadsheet([{ name: 'Export', rows: [values] }]);
  const [cells] = read(bytes, { dense: true }).Sheets.Export['!data'];
  expect(cells.map((cell) => cell.v)).toEqual(values);
  expect(cells.filter((cell) => 'f' in cell)).toEqual([]);
});
