import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { Banner } from '../../ui';

/** Shows the error that belongs to no field, which `applyServerError` sets. */
export function FormError({ errors }: { errors: Pick<FieldErrors, 'root'> }): ReactElement | null {
  const message = errors.root?.server?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
