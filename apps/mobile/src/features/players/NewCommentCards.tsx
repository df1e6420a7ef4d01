import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatRelativeDate } from '../../lib/format';
import { useNow, useToday } from '../../sync/useNow';
import { CommentCard } from '../wellnessHistory/CommentCard';

/** The comments that were unread when the profile opened. Opening it marks them as read. */
export function NewCommentCards({
  entries,
}: {
  entries: readonly Schemas['WellnessEntry'][];
}): ReactNode {
  const today = useToday();
  const [openedAt] = useState(useNow());

  return entries
    .filter(({ readAt }) => readAt === null || new Date(readAt) >= openedAt)
    .reverse()
    .map(({ date, comment }) =>
      comment ? (
        <CommentCard
          key={date}
          highlighted
          label={`New comment · ${formatRelativeDate(date, today)}`}
          comment={comment}
        />
      ) : null,
    );
}
