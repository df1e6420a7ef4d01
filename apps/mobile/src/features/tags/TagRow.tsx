import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { getSoftColor, radius, useTheme } from '../../theme';
import { HeaderIconButton, ListRow } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { EditTagSheet } from './EditTagSheet';
import { useDeleteTagMutation } from './tagQueries';

type Props = { tag: Schemas['Tag']; playerCount: number };

export function TagRow({ tag, playerCount }: Props): ReactNode {
  const { scheme } = useTheme();
  const isWritable = useIsTeamWritable();
  const runAfterConfirmation = useConfirmedAction();
  const deleteTag = useDeleteTagMutation(tag.id);
  const [isEditing, setIsEditing] = useState(false);
  const playerCountText = playerCount === 0 ? 'No players' : formatCount(playerCount, 'player');

  function confirmDeletion(): void {
    runAfterConfirmation({
      title: `Delete ${tag.label}?`,
      message:
        playerCount === 0
          ? 'No player has this tag.'
          : `It's taken off ${playerCountText}. Nothing else about them changes.`,
      confirmLabel: 'Delete tag',
      destructive: true,
      action: () => deleteTag.mutateAsync(),
      successMessage: `${tag.label} deleted`,
    });
  }

  return (
    <>
      <ListRow
        title={tag.label}
        subtitle={playerCountText}
        leading={
          <View style={[styles.tile, { backgroundColor: getSoftColor(tag.color, scheme) }]}>
            <View style={[styles.swatch, { backgroundColor: tag.color }]} />
          </View>
        }
        trailing={
          isWritable && (
            <View style={styles.buttons}>
              <HeaderIconButton
                icon="create-outline"
                label={`Edit ${tag.label}`}
                onPress={() => setIsEditing(true)}
              />
              <HeaderIconButton
                icon="trash-outline"
                color="textMuted"
                label={`Delete ${tag.label}`}
                onPress={confirmDeletion}
              />
            </View>
          )
        }
      />
      {isEditing && <EditTagSheet tag={tag} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  swatch: { width: 16, height: 16, borderRadius: radius.full },
  buttons: { flexDirection: 'row' },
});
