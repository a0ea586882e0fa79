import { readSpreadsheet } from '../../../console/services/readSpreadsheet';
import { writeSpreadsheet } from '../../../console/services/writeSpreadsheet';
import {
  MAX_ROSTER_ROW_COUNT,
  readRoster,
} from '../../../domain/roster/readRoster';
import { listTemplateColumns } from '../../../domain/roster/rosterColumns';
import { sumBalances } from '../../../domain/roster/sumBalances';
import { readRosterText, ROSTER_TEXT } from './support';

const [HEADER_LINE, ...DATA_LINES] = ROSTER_TEXT.trim().split('\n');

function listMembers({ entries }) {
  return entries.map(({ member }) => member);
}

const expectedMembers = listMembers(readRosterText(ROSTER_TEXT));

test('rows merge into members, affiliations and SIMs', () => {
  expect(expectedMembers).toMatchObject([
    {
      login: 'fanta.keita',
      contact: { channel: 'sms', address: '621000011' },
      affiliations: [
        {
          cashDebt: '4500000',
          savingsRateBps: 1250,
          sims: [{ uvStock: '3000000' }, { uvStock: '1250000' }],
        },
        {
          cashDebt: '-35000',
          openedAt: '2025-01-16T18:30:00.000Z',
          sims: [{ operatorAccountId: 'FRI-0042' }],
        },
      ],
    },
    { login: 'lansana.soumah' },
    { role: 'branchManager', contact: { channel: 'email' }, affiliations: [] },
  ]);
  expect(sumBalances(expectedMembers)).toEqual({
    cashDebt: 5_215_000n,
    savings: 120_000n,
    uvStock: 5_400_000n,
  });
});

test('times are the workspace’s', () => {
  const [member] = listMembers(readRosterText(ROSTER_TEXT, 'Europe/Paris'));
  expect(member.affiliations[0].openedAt).toBe('2025-01-15T07:00:00.000Z');
});

test.each(['fr', 'en'])(
  'the %s template reads back once filled',
  (language) => {
    const rows = [
      listTemplateColumns(language),
      ...DATA_LINES.map((line) => line.split(',')),
    ];
    const sheets = readSpreadsheet(
      writeSpreadsheet([{ name: 'Membres', rows }])
    );
    expect(listMembers(readRoster(sheets, 'Africa/Conakry'))).toEqual(
      expectedMembers
    );
  }
);

test.each([
  ['621000011', '+224 621 00 00 11'],
  ['620000101', '00224-620.00.01.01'],
  ['620000101', '"620,000,101"'],
  ['4500000', '4 500 000 GNF'],
  ['4500000', '4.500.000'],
  ['2025-01-15,08:00', '15/01/2025,8h00'],
  ['2025-01-15,08:00', '15/01/2025 08:00,'],
  ['12.5', '"12,5 %"'],
  ['fanta.keita', ' Fanta.Keita '],
  ['Agent', ''],
  ['Chef d’agence', "CHEF D'AGENCE"],
  [/,/g, ';'],
  [/^/, 'Liste des agents\n\n'],
])('%s may be typed as %j', (clean, typed) => {
  expect(
    listMembers(readRosterText(ROSTER_TEXT.replace(clean, typed)))
  ).toEqual(expectedMembers);
});

test.each([
  ['621000012', '62100', 5, 'Téléphone ou e-mail', 'phoneNumberInvalid'],
  ['lansana.soumah', '', 5, 'Identifiant', 'required'],
  ['Bonfi Port', '', 5, 'Point de vente', 'required'],
  ['MTN MoMo', '', 4, 'Opérateur', 'required'],
  ['620000104', '', 5, 'Numéro SIM', 'phoneNumberInvalid'],
  ['620000104', '620000101', 5, 'Numéro SIM', 'accountRepeated'],
  ['620000104', '6.2E+08', 5, 'Numéro SIM', 'roundedNumber'],
  ['1250000,,', '1250000,4500000,', 3, 'Dette espèces', 'balanceRepeated'],
  ['120000', '-1', 2, 'Épargne', 'amountNegative'],
  ['120000', '1200.50', 2, 'Épargne', 'fractionalAmount'],
  ['2025-01-16,18:30', '2025-01-16,', 4, 'Date des soldes', 'missingTime'],
  ['80,10', '0.8,10', 5, 'Part de commission (%)', 'percentageAmbiguous'],
  ['80,10', '180,10', 5, 'Part de commission (%)', 'percentageInvalid'],
  ['Matam Lido,MTN', 'Bonfi,MTN', 4, 'Point de vente', 'rowsDisagree'],
  ['Chef d’agence', 'Caissier', 6, 'Rôle', 'roleUnknown'],
  ['12,Agent', '12,Manager', 5, 'Rôle', 'affiliationNeedsAgent'],
])(
  '%s as %j is located at row %d, %s: %s',
  (clean, typed, rowNumber, column, expectedCause) => {
    const { entries, problems } = readRosterText(
      ROSTER_TEXT.replace(clean, typed)
    );
    expect(entries).toEqual([]);
    expect(problems).toMatchObject([{ rowNumber, column }]);
    expect(problems[0].cause ?? problems[0].refusal.details.messageKey).toBe(
      expectedCause
    );
  }
);

test('a misspelled balance column is refused, not read as zeros', () => {
  expect(() =>
    readRosterText(ROSTER_TEXT.replace('Dette espèces', 'Dete'))
  ).toThrow('Dette espèces');
});

test('a misspelled optional column is reported', () => {
  const { ignoredColumns } = readRosterText(
    ROSTER_TEXT.replace('Plafond de crédit', 'Plafon')
  );
  expect(ignoredColumns).toEqual(['Plafon']);
});

test.each([
  [0, 'empty'],
  [MAX_ROSTER_ROW_COUNT + 1, 'row limit'],
])('a file of %d rows is refused', (rowCount, message) => {
  expect(() =>
    readRosterText(`${HEADER_LINE}\n${'a,b\n'.repeat(rowCount)}`)
  ).toThrow(message);
});
