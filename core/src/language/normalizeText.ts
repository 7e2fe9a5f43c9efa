/** Lower-cases `text` and folds "ё" to "е", which most people type in its place. */
export function foldCase(text: string): string {
  return text.toLowerCase().replace(/ё/g, 'е');
}
