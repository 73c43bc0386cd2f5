import type { Snapshot } from './snapshot';

type Row = { id: string } & Record<string, unknown>;

/**
 * Returns the rows of `next`, using the objects of `previous` wherever a row, a table or the whole
 * snapshot is equal, so that consumers can detect changes with `===`. Row order is not compared.
 */
export function reuseUnchangedRows(previous: Snapshot, next: Snapshot): Snapshot {
  const classes = reuseTableRows(previous.classes, next.classes);
  const students = reuseTableRows(previous.students, next.students);
  const watches = reuseTableRows(previous.watches, next.watches);
  const isUnchanged =
    classes === previous.classes && students === previous.students && watches === previous.watches;
  return isUnchanged ? previous : { classes, students, watches };
}

function reuseTableRows<TableRow extends Row>(
  previousRows: TableRow[],
  nextRows: TableRow[],
): TableRow[] {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  const rows = nextRows.map((row) => {
    const previousRow = previousRowsById.get(row.id);
    return previousRow && areRowsEqual(previousRow, row) ? previousRow : row;
  });
  const isUnchanged =
    rows.length === previousRows.length &&
    rows.every((row) => previousRowsById.get(row.id) === row);
  return isUnchanged ? previousRows : rows;
}

function areRowsEqual(first: Row, second: Row): boolean {
  return first === second || Object.keys(first).every((field) => first[field] === second[field]);
}
