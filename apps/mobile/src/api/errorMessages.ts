import { ApiError, type ApiErrorCode } from './ApiError';

const FALLBACK_MESSAGE = 'Something went wrong. Try again in a moment.';

/** A new server code fails the type check until it has words here. */
const MESSAGES: Record<ApiErrorCode, string> = {
  alertChanged: 'This alert has just changed. Check it again first.',
  alreadyExists: 'That already exists.',
  alreadyMember: "You're already in this team.",
  codeNotValid: 'Code not valid',
  emailUnavailable: "We couldn't send the email. Try again in a moment.",
  entrySuperseded: 'A newer entry was already saved, so that one was kept.',
  entryWindowClosed: 'This form had already closed.',
  externalEntryLimitReached: 'One day can hold 10 trainings outside the team. Delete one first.',
  fileContentTooLarge: 'This file unpacks to more than 128 MB. Split it, and import each part.',
  fileEmpty: 'There are no rows to import in this file.',
  fileUnreadable: "Squadwell can't read this file. Save it as .xlsx or CSV, without a password.",
  forbidden: "Your role in this team doesn't allow that.",
  internal: FALLBACK_MESSAGE,
  invalidInput: "Squadwell can't accept this. Check it and try again.",
  mediaUnavailable: "Photos aren't available right now. Try again in a moment.",
  membershipLimitReached: 'An account can be in 1,000 teams. Leave or delete one first.',
  membershipRemoved: "You're no longer in this team.",
  network: "Can't reach Squadwell. Check your connection and try again.",
  noteLimitReached: 'An alert can hold 50 notes. Delete one first.',
  notFound: 'This no longer exists.',
  ownerCannotLeave: 'Transfer or delete the team first.',
  passkeyLimitReached: 'You have as many passkeys as an account can hold. Remove one first.',
  passkeyNotValid: "That passkey didn't work. Sign in with an email code instead.",
  payloadTooLarge: 'That is too large to send.',
  planLimitReached: "The team owner's plan doesn't allow this.",
  playerArchived: 'This player is archived.',
  playerLimitReached:
    'A team can hold 10,000 players, past ones included. Start a new team to add more.',
  purchaseInUse: 'This purchase belongs to another Squadwell account. Sign in to that one.',
  rateLimited: 'Too many tries. Wait a little and try again.',
  receiptNotValid: "We couldn't confirm this purchase with the store.",
  sessionLimitReached:
    'A team can hold 20,000 sessions, deleted ones included. Start a new team to schedule more.',
  staffLimitReached: 'A team can have 50 staff, invites included. Remove one first.',
  tagLimitReached: 'A team can have 50 tags. Delete one first.',
  teamArchived: 'This team is archived.',
  timeout: 'Squadwell is taking too long to answer. Try again.',
  tooManyColumns: 'This file has more than 200 columns. Delete the ones you do not need.',
  tooManyRows: 'This file has more than 200,000 rows. Split it, and import each part.',
  unauthenticated: 'Sign in again to carry on.',
  unavailable: 'Squadwell is unavailable right now. Try again in a moment.',
  unexpectedResponse: FALLBACK_MESSAGE,
  userOwnsTeam: 'Transfer or delete each team you own first.',
};

/** Returns the words that a user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_MESSAGE;
  }
  const retryAfterSeconds = error.details?.retryAfterSeconds;
  if (error.code === 'rateLimited' && retryAfterSeconds !== undefined) {
    return `Too many tries. Try again in ${formatDelay(retryAfterSeconds)}.`;
  }
  // A newer server can send a code that this version does not know.
  return MESSAGES[error.code] ?? FALLBACK_MESSAGE;
}

function formatDelay(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
}
