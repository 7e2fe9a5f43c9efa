const EMPHASIS_MARK = '**';

/** Splits a reply's text into plain parts and those between `**` marks. */
export function splitEmphasis(text: string): { text: string; isEmphasized: boolean }[] {
  return text.split(EMPHASIS_MARK).map((part, index) => ({ text: part, isEmphasized: index % 2 === 1 }));
}

export function removeEmphasis(text: string): string {
  return text.replaceAll(EMPHASIS_MARK, '');
}
