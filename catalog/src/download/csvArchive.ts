import { once } from 'node:events';
import path from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { promisify } from 'node:util';

import { parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

/** A ZIP file of CSV tables. */
export interface CsvArchive {
  hasTable(fileName: string): boolean;
  /** Streams the given `columns` of the table, in whichever directory of the archive it is. */
  readTable<Column extends string>(
    fileName: string,
    columns: readonly Column[],
  ): AsyncIterable<Record<Column, string>>;
  close(): void;
}

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

export async function openCsvArchive(archivePath: string): Promise<CsvArchive> {
  const zipFile = await openZipFile(archivePath, { lazyEntries: true, autoClose: false });
  const openEntry = promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile));
  const entriesByFileName = new Map<string, Entry>();
  zipFile.on('entry', (entry: Entry) => {
    entriesByFileName.set(path.posix.basename(entry.fileName), entry);
    zipFile.readEntry();
  });
  zipFile.readEntry();
  await once(zipFile, 'end');

  return {
    hasTable: (fileName) => entriesByFileName.has(fileName),

    async *readTable(fileName, columns) {
      const entry = entriesByFileName.get(fileName);
      if (entry === undefined) throw new Error(`the archive has no ${fileName}`);

      function selectColumns(header: string[]): (string | false)[] {
        const missingColumn = columns.find((column) => !header.includes(column));
        if (missingColumn !== undefined) throw new Error(`${fileName} has no column "${missingColumn}"`);
        return header.map((name) => columns.find((column) => column === name) ?? false);
      }
      const parser = parse({ bom: true, columns: selectColumns, relaxQuotes: true, skipEmptyLines: true });
      // pipeline() destroys the parser with any error, which then reaches the reader.
      yield* pipeline(await openEntry(entry), parser, noop);
    },

    close: () => zipFile.close(),
  };
}
