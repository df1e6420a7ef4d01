import { z } from 'zod';

const MAX_LENGTH = 254;

/** Any non-ASCII character but a control character or a no-break space. */
const NON_ASCII = '\\u00A1-\\uFFFF';
const ATOM = `[\\w!#$%&'*+/=?^\`{|}~${NON_ASCII}-]+`;
const LABEL = `[a-z0-9${NON_ASCII}]+(?:-+[a-z0-9${NON_ASCII}]+)*`;
const EMAIL_PATTERN = new RegExp(
  `^(?=\\S{1,64}@\\S+$)${ATOM}(?:\\.${ATOM})*@${LABEL}(?:\\.${LABEL})+$`,
);

const ERROR_MESSAGE = 'Enter an address like name@example.com.';

/**
 * Mirrors the server's `EmailAddress`: trimmed, in lower case, unquoted, and in any script. It also
 * requires a dot in the domain, because `name@gmail` is a typing error.
 */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_LENGTH, ERROR_MESSAGE)
  .regex(EMAIL_PATTERN, ERROR_MESSAGE);

/** Parses an empty field to null. */
export const optionalEmailSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(emailSchema.nullable());
