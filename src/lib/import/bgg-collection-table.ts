import Papa from 'papaparse';

import { AppError } from '@/lib/errors';
import { sanitizeText } from '@/lib/text';

export interface CollectionRow {
  /** The row's number in a spreadsheet, starting at 1. */
  rowNumber: number;
  /** Trimmed text by column name. A short row has no entry for its last columns. */
  cells: Record<string, string>;
  /** True if the row has text beyond the last column, so its cells are probably shifted. */
  hasExtraCells: boolean;
}

export interface CollectionTable {
  columnNames: string[];
  rows: CollectionRow[];
}

/** A title may precede the header, so the header is the first line that names these columns. */
const HEADER_PATTERN = /^(?=.*object[\s_-]*(?:name|id))(?=.*[,;\t|]).*$/im;
const REQUIRED_COLUMNS = ['objectname', 'objectid', 'own'];

function toColumnName(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns null if `fileText` has no header of a BoardGameGeek collection. */
export function parseCollectionTable(fileText: string): CollectionTable | null {
  const text = sanitizeText(fileText).replace(/\r\n?/g, '\n');
  const headerMatch = HEADER_PATTERN.exec(text);
  if (!headerMatch) return null;

  const headerRowNumber = text.slice(0, headerMatch.index).split('\n').length;
  const { delimiter } = Papa.parse(headerMatch[0]).meta;
  const { data, errors } = Papa.parse<string[]>(text.slice(headerMatch.index), {
    delimiter,
    newline: '\n',
  });
  const [headings = [], ...records] = data;
  const columnNames = headings.map(toColumnName);

  const missingColumn = REQUIRED_COLUMNS.find((name) => !columnNames.includes(name));
  if (missingColumn) {
    throw new AppError(`Collection CSV has no ${missingColumn} column`, {
      userMessage: `This collection has no “${missingColumn}” column. Export it from BoardGameGeek again and keep all its columns.`,
    });
  }
  // An unbalanced quote swallows the rows after it, so they could not be counted or named.
  if (errors[0]) {
    const rowNumber = headerRowNumber + (errors[0].row ?? 0);
    throw new AppError(`Collection CSV has error ${errors[0].code} in row ${rowNumber}`, {
      userMessage: `Row ${rowNumber} of this collection is cut off or has a stray quotation mark. Export it from BoardGameGeek again.`,
    });
  }

  const rows = records.flatMap((record, index): CollectionRow[] => {
    const values = record.map((value) => value.trim());
    if (!values.some(Boolean)) return [];
    const entries = values.map((value, columnIndex) => [columnNames[columnIndex], value]);
    return [
      {
        rowNumber: headerRowNumber + index + 1,
        cells: Object.fromEntries(entries),
        hasExtraCells: values.slice(columnNames.length).some(Boolean),
      },
    ];
  });
  return { columnNames, rows };
}
