import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** The inline message beside a field. It renders nothing without a `message`. */
export function FieldError({
  message,
  align,
}: { message?: string | null } & Pick<TextProps, 'align'>): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="dangerText" align={align}>
      {message}
    </Text>
  );
}
