import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { ListRow, RowGroup, SectionLabel, Text } from '../../ui';
import { PlayerAvatar } from '../photos/PlayerAvatar';

type Props = { comments: readonly Schemas['UnreadComment'][] };

export function UnreadCommentSection({ comments }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  if (comments.length === 0) return null;

  return (
    <>
      <SectionLabel title={`Unread comments · ${comments.length}`} />
      <RowGroup>
        {comments.map(({ player, date, score, comment }) => (
          <ListRow
            key={player.id}
            title={player.name}
            leading={<PlayerAvatar player={player} />}
            onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
          >
            <Text numberOfLines={2}>“{comment}”</Text>
            <Text variant="caption" color="textMuted">
              {formatRelativeDate(date, today)} · score {score}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
