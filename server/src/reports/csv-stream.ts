import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

export type CsvValue = string | number | null | undefined;

/** The value of each column, by its heading. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

async function* encodeBatches<Row>(
  columns: CsvColumns<Row>,
  batches: AsyncIterable<Row[]>,
): AsyncGenerator<string> {
  const valueGetters = Object.values(columns);
  let isFirstBatch = true;
  for await (const rows of batches) {
    yield stringify(
      rows.map((row) => valueGetters.map((getValue) => getValue(row))),
      {
        columns: Object.keys(columns),
        header: isFirstBatch,
        // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
        bom: isFirstBatch,
        record_delimiter: 'windows',
        quoted_string: true,
        quoted_empty: false,
        escape_formulas: true,
      },
    );
    isFirstBatch = false;
  }
}

/** A CSV file that reads from `batches` only as fast as it is downloaded. */
export function createCsvStream<Row>(
  columns: CsvColumns<Row>,
  batches: AsyncIterable<Row[]>,
): Readable {
  return Readable.from(encodeBatches(columns, batches), { objectMode: false });
}

export function formatYesNo(condition: boolean): string {
  return condition ? 'Yes' : 'No';
}
