import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

export interface RecordProblem {
  filePath: string;
  /** Absent when the whole file is unreadable. */
  id?: string;
  message: string;
}

export type Located<Fields> = Fields & { filePath: string };

const identifiedSchema = z.object({ id: z.string() });

export function formatProblem({ filePath, id, message }: RecordProblem): string {
  return [path.relative(process.cwd(), filePath), id, message]
    .filter((part) => part !== undefined)
    .join(': ');
}

function readList(filePath: string, problems: RecordProblem[]): unknown[] {
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  if (document.errors.length > 0) {
    problems.push(...document.errors.map(({ message }) => ({ filePath, message })));
    return [];
  }
  const items: unknown = document.toJS();
  if (Array.isArray(items)) return items;
  problems.push({ filePath, message: 'the file must hold a YAML list' });
  return [];
}

/** Returns the valid records of the YAML files in `directory`, and appends the faults of the others to `problems`. */
export function readRecordFiles<Fields extends object>(
  directory: string,
  schema: z.ZodType<Fields>,
  problems: RecordProblem[],
): Located<Fields>[] {
  const fileNames = existsSync(directory)
    ? readdirSync(directory).filter((name) => name.endsWith('.yaml'))
    : [];
  return fileNames.sort().flatMap((fileName) => {
    const filePath = path.join(directory, fileName);
    return readList(filePath, problems).flatMap((item, index) => {
      const result = schema.safeParse(item);
      if (result.success) return [{ ...result.data, filePath }];
      const id = identifiedSchema.safeParse(item).data?.id ?? `record at index ${index}`;
      for (const issue of result.error.issues) {
        problems.push({ filePath, id, message: `${issue.path.join('.') || 'record'}: ${issue.message}` });
      }
      return [];
    });
  });
}
