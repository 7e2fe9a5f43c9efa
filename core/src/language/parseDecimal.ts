import type { Locale } from './locale';

const SPACE_GROUPED = /^\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a non-negative number as people type it, or returns null. Both "1,5" and "1.5" are one
 * and a half. "1,500" is fifteen hundred in English and one and a half in Russian.
 */
export function parseDecimal(text: string, locale: Locale): number | null {
  const trimmedText = text.trim();
  if (locale === 'en' && COMMA_GROUPED.test(trimmedText)) return Number(trimmedText.replace(/,/g, ''));
  if (UNGROUPED.test(trimmedText) || SPACE_GROUPED.test(trimmedText)) {
    return Number(trimmedText.replace(/\s/g, '').replace(',', '.'));
  }
  return null;
}
