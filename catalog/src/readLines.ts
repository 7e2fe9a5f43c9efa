import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { noop } from 'es-toolkit';

/** Unlike node:readline, this breaks only at "\n", so a stray "\r" in a field stays in its line. */
export async function* readLines(input: Readable): AsyncGenerator<string> {
  let unfinishedLine = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = `${unfinishedLine}${chunk}`.split('\n');
    unfinishedLine = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinishedLine !== '') yield unfinishedLine;
}

export function readGzipLines(input: Readable): AsyncGenerator<string> {
  // pipeline() destroys its last stream with any error, which then reaches the reader.
  return readLines(pipeline(input, createGunzip(), noop));
}
