import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { DeferredContent } from '../../ui';
import { BaselineGridCard } from './BaselineGridCard';
import { CompletionCard } from './CompletionCard';
import { LoadReportCards } from './LoadReportCards';
import { PlayerTable } from './PlayerTable';
import type { PeriodSelection } from './reportQueries';
import { WellnessReportCard } from './WellnessReportCard';

type Props = Pick<Schemas['TeamReport'], 'period' | 'team' | 'players'> & PeriodSelection;

/** The charts and the table. A refetch that changes none of their data does not render them. */
export const TeamReportCards = memo(function TeamReportCards({
  period,
  team,
  players,
  range,
  offset,
}: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <>
      <WellnessReportCard period={period} series={team} />
      <DeferredContent>
        {team.current.wellness && <BaselineGridCard period={period} rows={players} />}
        <LoadReportCards period={period} series={team} />
        <CompletionCard series={team} />
        <PlayerTable
          rows={players}
          onOpenPlayer={(playerId) =>
            navigation.navigate('PlayerReport', { playerId, range, offset })
          }
        />
      </DeferredContent>
    </>
  );
});
