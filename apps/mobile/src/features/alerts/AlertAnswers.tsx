import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Banner, SectionLabel } from '../../ui';
import { PainRegionCard } from '../bodyMap/PainRegionCard';
import { CommentCard } from '../wellnessHistory/CommentCard';
import { WellnessAnswerRows } from '../wellnessHistory/WellnessAnswerRows';

/** The answers that opened a wellness alert, and what has changed in the entry since. */
export function AlertAnswers({ detail }: { detail: Schemas['AlertDetail'] }): ReactNode {
  const { alert, entry } = detail;

  return (
    <>
      {entry?.comment ? <CommentCard label="Comment" comment={entry.comment} /> : null}
      {alert.trigger.type === 'wellness' && (
        <>
          {entry && alert.editedAt !== null && (
            <Banner
              tone="neutral"
              icon="create-outline"
              title="This form was edited"
              message={`It now scores ${entry.score}. The answers below are the ones behind this alert.`}
            />
          )}
          <PainRegionCard regions={alert.trigger.painRegions} />
          <SectionLabel title="Answers" />
          <WellnessAnswerRows answers={alert.trigger.items} baseline={alert.trigger.baseline} />
        </>
      )}
    </>
  );
}
