import { type ReactNode, useState } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { formatCount } from '../../lib/format';
import { useNow, useToday } from '../../sync/useNow';
import { Banner, Button, EmptyState, RowGroup, Screen, Text, useConfirm } from '../../ui';
import { useQueuedSave } from '../outbox/useQueuedSave';
import { RPE_LABELS } from '../rpe/rpeAnswer';
import { createRpePayload, rpeWrite } from '../rpe/rpeWrite';
import { MinutesCard } from '../sessions/MinutesCard';
import { isRpeFormOpen } from '../sessions/sessionPhase';
import { formatSessionDateTime } from '../sessions/sessionText';
import type { LocalSessionDetail } from '../sessions/useSessionDetail';
import { ReadOnlyBanner } from '../teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { createDraft, matchesEntry, parseDraft, type RpeDraft } from './teamRpeDrafts';
import { TeamRpeHeader, TeamRpeRow } from './TeamRpeRow';
import { useParticipants } from './useParticipants';

const SCALE_LEGEND = Object.entries(RPE_LABELS)
  .map(([rpe, label]) => `${rpe}\u00A0${label}`)
  .join(' · ');

/** Sends only the rows that changed, so it never overwrites an answer that arrives meanwhile. */
export function TeamRpeForm({ detail }: { detail: LocalSessionDetail }): ReactNode {
  const { session } = detail;
  const { timeZone } = useCurrentTeam();
  const today = useToday();
  const confirm = useConfirm();
  const isWritable = useIsTeamWritable();
  const isOpen = isRpeFormOpen(session, useNow());
  const participants = useParticipants(detail);
  const [drafts, setDrafts] = useState<Partial<Record<string, RpeDraft>>>({});
  const [defaultMinutes, setDefaultMinutes] = useState(session.plannedMinutes);
  const [showsErrors, setShowsErrors] = useState(false);

  const rows = (participants ?? []).map(({ player, entry, availability }) => {
    const draft = drafts[player.id] ?? createDraft(entry);
    return { player, entry, availability, draft, ...parseDraft(draft, defaultMinutes) };
  });
  const changes = rows.flatMap(({ player, entry, answer }) =>
    answer === undefined || matchesEntry(answer, entry)
      ? []
      : [{ playerId: player.id, playerName: player.name, answer }],
  );
  const invalidRows = rows.filter(({ error }) => error);
  const editedCount = changes.length + invalidRows.length;
  const { save, isSaving, errorMessage } = useQueuedSave(rpeWrite, editedCount > 0);

  function confirmDeletions(): Promise<boolean> | boolean {
    const names = changes.filter(({ answer }) => !answer).map(({ playerName }) => playerName);
    if (names.length === 0) return true;
    return confirm({
      title: `Delete ${formatCount(names.length, 'entry', 'entries')}?`,
      message: `You cleared what was saved for ${names.join(', ')}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
  }

  async function submitChanges(): Promise<void> {
    setShowsErrors(true);
    if (invalidRows.length === 0 && (await confirmDeletions())) {
      const message = `Saved for ${formatCount(changes.length, 'player')}`;
      await save(createRpePayload(session, timeZone, changes), message);
    }
  }

  const invalidNames = invalidRows.map(({ player }) => player.name).join(', ');
  const footerError = errorMessage ?? (showsErrors && invalidNames && `Check ${invalidNames}.`);

  return (
    <Screen
      footer={
        <>
          {footerError ? <Banner tone="error" message={footerError} /> : null}
          <Button
            label={editedCount > 0 ? `Save ${formatCount(editedCount, 'player')}` : 'Save'}
            disabled={editedCount === 0 || !isWritable}
            loading={isSaving}
            onPress={submitChanges}
          />
        </>
      }
    >
      <Text color="textMuted" align="center">
        {session.title} · {formatSessionDateTime(session.startsAt, timeZone, today)}
      </Text>
      <ReadOnlyBanner />
      {isOpen ? (
        <MinutesCard label="Default minutes" value={defaultMinutes} onChange={setDefaultMinutes} />
      ) : (
        <Banner
          tone="neutral"
          message="The form has closed. You can still correct or clear an answer, and mark absence."
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No players to show"
          message={
            participants ? 'No player is in this session.' : 'They load once you are online.'
          }
        />
      ) : (
        <RowGroup>
          <TeamRpeHeader />
          {rows.map(({ player, entry, availability, draft, error }) => (
            <TeamRpeRow
              key={player.id}
              name={player.name}
              isOut={availability?.status === 'out'}
              draft={draft}
              defaultMinutes={defaultMinutes}
              error={showsErrors ? error : undefined}
              acceptsEffort={isOpen || entry !== undefined}
              onChange={(nextDraft) => setDrafts((all) => ({ ...all, [player.id]: nextDraft }))}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="caption" color="textMuted">
        {SCALE_LEGEND}
      </Text>
    </Screen>
  );
}
