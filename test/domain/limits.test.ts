import { OPERATION_SCHEMAS } from '../../domain/api';
import { addDays } from '../../domain/calendar';
import { findFieldErrors } from '../../domain/validation';
import { buildRow } from '../support/rows';

const TICKET = {
  requestId: 'r1',
  posId: 'p1',
  title: 'Title',
  description: '',
};

describe.each([
  [
    'createTicket',
    120,
    'nameTooLong',
    (size) => ({ ...TICKET, title: 'x'.repeat(size) }),
  ],
  [
    'createTicket',
    4_000,
    'descriptionTooLong',
    (size) => ({ ...TICKET, description: 'x'.repeat(size) }),
  ],
  [
    'createBranch',
    120,
    'nameTooLong',
    (size) => ({ requestId: 'r1', name: 'x'.repeat(size) }),
  ],
  [
    'rejectMovement',
    1_000,
    'noteTooLong',
    (size) => ({ movementId: 'm1', reason: 'x'.repeat(size) }),
  ],
  [
    'commentOnTicket',
    1_000,
    'noteTooLong',
    (size) => ({ ticketId: 't1', requestId: 'r1', text: 'x'.repeat(size) }),
  ],
  [
    'validateMovements',
    50,
    'tooManyMovements',
    (size) => ({ movementIds: Array(size).fill('m1') }),
  ],
  [
    'importRows',
    1_000,
    'tooManyRowsInCall',
    (size) => ({
      importId: 'i1',
      batchIndex: 0,
      rows: Array(size).fill(buildRow()),
    }),
  ],
  [
    'startImport',
    200_000,
    'tooManyRowsInFile',
    (size) => ({ requestId: 'r1', fileName: 'a.csv', rowCount: size }),
  ],
  [
    'openStatement',
    366,
    'periodTooLong',
    (size) => ({
      affiliationId: 'a1',
      period: { start: '2025-01-01', end: addDays('2025-01-01', size - 1) },
    }),
  ],
])('%s, limit %d', (operation, limit, messageKey, buildInput) => {
  const listErrors = (size) =>
    Object.values(
      findFieldErrors(OPERATION_SCHEMAS[operation], buildInput(size))
    );

  test('accepts the limit', () => {
    expect(listErrors(limit)).toEqual([]);
  });

  test(`refuses one more as ${messageKey}`, () => {
    expect(listErrors(limit + 1)).toEqual([messageKey]);
  });
});
