import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { CommentCard } from '../wellnessHistory/CommentCard';

type DatedComment = Schemas['DatedComment'];

/** Returns one comment for each date, newest first. `newComments` replace `oldComments`. */
function mergeComments(oldComments: DatedComment[], newComments: DatedComment[]): DatedComment[] {
  const commentsByDate = new Map([...oldComments, ...newComments].map((item) => [item.date, item]));
  return [...commentsByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** Showing a comment marks it as read, so each stays here after it leaves `unreadComments`. */
export function NewCommentCards({ unreadComments }: { unreadComments: DatedComment[] }): ReactNode {
  const today = useToday();
  const [shownComments, setShownComments] = useState(unreadComments);
  if (unreadComments.some((comment) => !shownComments.includes(comment))) {
    setShownComments(mergeComments(shownComments, unreadComments));
  }

  return shownComments.map(({ date, comment }) => (
    <CommentCard
      key={date}
      highlighted
      label={`New comment · ${formatRelativeDate(date, today)}`}
      comment={comment}
    />
  ));
}
