import type { Schemas } from '../../api/types';
import { FIELD_LABELS, formatColumnLetters } from './importText';

type Problem = Schemas['ImportProblem'];
type ByField = Partial<Record<Schemas['ImportField'], string>>;

const RANGES: ByField = { rpe: '0 to 10', minutes: '1 to 300 minutes' };
const MAX_LENGTHS: ByField = { position: '40', tags: '24', comment: '280' };

/** Returns "Row 12, column C". */
export function formatProblemLocation({ rowNumber, columnIndex }: Problem): string {
  const column = columnIndex === null ? '' : `, column ${formatColumnLetters(columnIndex)}`;
  return `Row ${rowNumber}${column}`;
}

export function describeProblem(problem: Problem): string {
  const cause = describeCause(problem);
  return problem.isRowSkipped ? cause : `${cause} The rest of the row is imported.`;
}

function describeCause({ code, field, value }: Problem): string {
  const label = field === null ? 'A value' : FIELD_LABELS[field];
  switch (code) {
    case 'conflictingSession':
      return `${value} already logged a different session in Squadwell that day.`;
    case 'duplicateDate':
      return `${value} has a later row for the same day, which is used instead.`;
    case 'duplicateName':
      return `${value} is already in an earlier row.`;
    case 'extraFields':
      return `“${value}” is past the last heading, so this row's values may have shifted.`;
    case 'futureDate':
      return `“${value}” is in the future.`;
    case 'invalidDate':
      return `“${value}” isn't a full date, such as 2027-01-15.`;
    case 'invalidEmail':
      return `“${value}” isn't an email address.`;
    case 'invalidText':
      return `${label} must be plain text of up to ${(field && MAX_LENGTHS[field]) ?? 60} characters.`;
    case 'missingValue':
      return `${label} is empty.`;
    case 'notAName':
      return `“${value}” doesn't look like a name.`;
    case 'notANumber':
      return `${label} “${value}” isn't a number.`;
    case 'notAWholeNumber':
      return `${label} “${value}” isn't a whole number.`;
    case 'outOfRange':
      return `${label} “${value}” is outside ${(field && RANGES[field]) ?? 'its scale'}.`;
    case 'tooManySessions':
      return `${value} already has 20 imported sessions that day.`;
    case 'tooManyTags':
      return `A team can have 50 tags, so “${value}” isn't added.`;
    case 'unclosedQuote':
      return 'A quotation mark opens here and never closes, so no row from here on can be read.';
  }
}
