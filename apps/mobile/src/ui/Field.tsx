import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Hides the visible label. The control keeps it as its accessible name. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
};

/** A form control with its label above it, and its error or hint below it. */
export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Stack direction="row" gap="xs" role="alert" aria-live="polite" accessible>
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="caption" color="error">
            {error}
          </Text>
        </Stack>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
