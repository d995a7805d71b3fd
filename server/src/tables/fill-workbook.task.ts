import writeXlsxFile from 'write-excel-file/node';

interface Column {
  title: string;
  /** In characters. */
  width: number;
  /** Its `YYYY-MM-DD` values become date cells. */
  isDay?: boolean;
}

export default function fillWorkbook(
  sheet: string,
  columns: Column[],
  rows: (string | number | null)[][],
): Promise<Buffer> {
  const head = columns.map(({ title }) => ({ value: title, fontWeight: 'bold' as const }));
  const body = rows.map((cells) =>
    cells.map((value, at) =>
      value && columns[at]?.isDay ? { value: new Date(value), type: Date, format: 'dd/mm/yyyy' } : value,
    ),
  );
  return writeXlsxFile([head, ...body], {
    sheet,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
