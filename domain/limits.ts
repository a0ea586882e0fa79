export const MAX_MOVEMENT_AMOUNT = 1_000_000_000n;
/** Keeps every stored figure, and any sum of 9,000 of them, below 2^53. */
export const MAX_BALANCE_AMOUNT = 999_999_999_999n;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1_000;
export const MAX_DESCRIPTION_LENGTH = 4_000;
export const MAX_TICKET_COMMENT_COUNT = 200;
export const MAX_IMPORT_FILE_BYTES = 50_000_000;
export const MAX_IMPORT_FILE_ROW_COUNT = 200_000;
export const MAX_IMPORT_CALL_ROW_COUNT = 1_000;
export const MAX_STATEMENT_DAY_COUNT = 366;
export const MAX_BATCH_VALIDATION_COUNT = 50;
/** Above it, a statement totals its transactions without listing them. */
export const MAX_STATEMENT_TRANSACTION_COUNT = 10_000;
