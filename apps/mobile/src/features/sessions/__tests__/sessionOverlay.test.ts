import { buildSession } from '../../../../testSupport/sessionFixtures';
import type { Write } from '../../../sync/writeKind';
import { applySessionWrites } from '../sessionOverlay';
import { deriveOccurrenceId, getLastRepeatDate } from '../sessionRepeat';
import type { SessionPayload } from '../sessionWrite';

const SERIES_ID = '00000000-0000-4000-8000-0000ffffffff';
const timeZone = 'Europe/London';

const buildOccurrence = (day: number) =>
  buildSession({ id: `day-${day}`, seriesId: SERIES_ID, startsAt: `2027-01-${day}T17:00:00Z` });
/** Tuesdays and Thursdays. */
const SERIES = [19, 21, 26, 28].map(buildOccurrence);

function buildWrite(payload: SessionPayload): Write<SessionPayload> {
  return { id: 'w', kindName: 'session', teamId: 't', capturedAt: 0, status: 'pending', payload };
}

function listStarts(sessions: { startsAt: string }[]) {
  return sessions.map(({ startsAt }) => startsAt.slice(5, 16));
}

test('occurrence ids equal those of the server', () => {
  expect(deriveOccurrenceId(SERIES_ID, 2)).toBe('00000000-0000-4000-8000-0000fffffffd');
});

test('a repeat from 29 February can last until 28 February', () => {
  expect(getLastRepeatDate('2028-02-29')).toBe('2029-02-28');
});

test('a queued repeat keeps its local time across DST', () => {
  const write = buildWrite({
    action: 'create',
    teamId: 't',
    id: SERIES_ID,
    fields: buildSession({ startsAt: '2027-03-23T17:00:00Z' }),
    repeat: { weekdays: [2], until: '2027-03-30' },
    timeZone,
  });

  expect(listStarts(applySessionWrites([], [write]))).toEqual(['03-23T17:00', '03-30T16:00']);
});

test('a new date moves the same weekday, and a new time moves all that follow', () => {
  const session = buildOccurrence(19);
  const fields = { ...session, startsAt: '2027-01-20T18:30:00Z' };
  const write = buildWrite({
    action: 'update',
    session,
    fields,
    scope: 'thisAndFollowing',
    timeZone,
  });

  expect(listStarts(applySessionWrites(SERIES, [write]))).toEqual([
    '01-20T18:30',
    '01-21T18:30',
    '01-27T18:30',
    '01-28T18:30',
  ]);
});

test('a queued deletion of the following sessions keeps the earlier ones', () => {
  const session = buildOccurrence(21);
  const write = buildWrite({ action: 'delete', session, scope: 'thisAndFollowing', timeZone });

  expect(listStarts(applySessionWrites(SERIES, [write]))).toEqual(['01-19T17:00']);
});

test('a queued edit leaves the correction period at 28 days after the form closes', () => {
  const session = buildOccurrence(19);
  const write = buildWrite({ action: 'update', session, fields: session, scope: 'this', timeZone });

  expect(applySessionWrites([session], [write])[0]?.correctableUntil).toBe(
    '2027-02-18T18:30:00.000Z',
  );
});
