import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { ListRow, RowGroup, SectionLabel } from '../../ui';
import { AttentionRow } from './AttentionRow';

export function AttentionSection({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactNode {
  const navigation = useNavigation();
  const { attention, wellnessCompletion } = dashboard;

  return (
    <>
      <SectionLabel
        title={attention.length > 0 ? `Needs attention · ${attention.length}` : 'Needs attention'}
        action={{ label: 'All alerts', onPress: () => navigation.navigate('AlertHistory') }}
      />
      <RowGroup>
        {attention.map((item) => (
          <AttentionRow key={item.player.id} attention={item} />
        ))}
        {attention.length === 0 && (
          <ListRow
            icon="checkmark"
            tone={wellnessCompletion.completed > 0 ? 'scoreNormal' : 'neutral'}
            title="No open alerts"
            subtitle={
              wellnessCompletion.completed > 0
                ? 'Nothing to follow up in the forms so far.'
                : 'No one has answered yet today.'
            }
          />
        )}
      </RowGroup>
    </>
  );
}
