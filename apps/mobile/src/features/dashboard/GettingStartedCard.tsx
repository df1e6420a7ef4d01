import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { type IconName, NavigationCard, Stack, Text } from '../../ui';
import { ImportLinkButton } from '../import/ImportLinks';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

interface Step {
  icon: IconName;
  title: string;
  subtitle: string;
  isDone: boolean;
  onPress: () => void;
}

/** Leads a new team to its first entry. It disappears once a player has joined or has an entry. */
export function GettingStartedCard({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsTeamWritable();
  const { playerCount, joinedPlayerCount, wellnessCompletion, attention } = dashboard;
  if (joinedPlayerCount > 0 || wellnessCompletion.completed > 0 || attention.length > 0)
    return null;

  const steps: Step[] = [
    {
      icon: 'person-add-outline',
      title: 'Add players',
      subtitle: 'A name is enough to start',
      isDone: playerCount > 0,
      onPress: () => navigation.navigate('AddPlayer'),
    },
    {
      icon: 'ticket-outline',
      title: 'Share invite codes',
      subtitle: 'Each player joins with their own',
      isDone: false,
      onPress: () => navigation.navigate('InvitePlayers'),
    },
    {
      icon: 'calendar-outline',
      title: 'Schedule a session',
      subtitle: 'Players rate how hard it was',
      isDone: dashboard.upcomingSessions.length > 0,
      onPress: () => navigation.navigate('NewSession', {}),
    },
  ];
  const nextStep = steps.find(({ isDone }) => !isDone);

  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="label">Getting started</Text>
        <Text variant="title" role="heading">
          {formatCount(playerCount, 'player')}
        </Text>
        <Text color="textMuted">Three steps to knowing how everyone feels before training.</Text>
      </Stack>
      {steps.map((step) => (
        <NavigationCard
          key={step.title}
          icon={step.isDone ? 'checkmark' : step.icon}
          tone={step.isDone ? 'scoreNormal' : 'accent'}
          title={step.title}
          subtitle={step.isDone ? 'Done. Tap to add more' : step.subtitle}
          accessibilityLabel={step.isDone ? `${step.title}, done` : step.title}
          highlighted={step === nextStep}
          disabled={!isWritable}
          onPress={step.onPress}
        />
      ))}
      <ImportLinkButton />
    </Stack>
  );
}
