import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { Button, Card, type IconName, IconTile, Stack, Text } from '../../ui';
import { ImportLinkButton } from '../import/ImportLinks';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

type StepProps = { icon: IconName; title: string; description: string; isDone?: boolean };

/** Leads a new team to its first entry. It disappears once a player has joined or has an entry. */
export function GettingStartedCard({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsTeamWritable();
  const { playerCount, joinedPlayerCount, wellnessCompletion, attention } = dashboard;
  if (joinedPlayerCount > 0 || wellnessCompletion.completed > 0 || attention.length > 0)
    return null;

  return (
    <Card>
      <Stack gap="xl">
        <Stack gap="xs">
          <Text variant="label">Getting started</Text>
          <Text variant="title" role="heading">
            {formatCount(playerCount, 'player')}
          </Text>
          <Text color="textMuted">Three steps to knowing how everyone feels before training.</Text>
        </Stack>
        <Stack gap="lg">
          <Step
            icon="people-outline"
            title="Build your roster"
            description="A name is enough to start."
            isDone={playerCount > 0}
          />
          <Step
            icon="ticket-outline"
            title="Send each player their code"
            description="They enter it in Squadwell to join."
          />
          <Step
            icon="pulse-outline"
            title="See the first answers"
            description="Anyone who needs you shows up here. You can also enter a form for a player."
          />
        </Stack>
        <Stack gap="sm">
          {playerCount > 0 && (
            <Button
              label="Share invite codes"
              icon="ticket-outline"
              onPress={() => navigation.navigate('InvitePlayers')}
            />
          )}
          <Button
            label="Add players"
            icon="person-add-outline"
            variant={playerCount > 0 ? 'secondary' : 'primary'}
            disabled={!isWritable}
            onPress={() => navigation.navigate('AddPlayer')}
          />
          <ImportLinkButton />
        </Stack>
      </Stack>
    </Card>
  );
}

function Step({ icon, title, description, isDone = false }: StepProps): ReactNode {
  return (
    <Stack direction="row">
      <IconTile icon={isDone ? 'checkmark' : icon} tone={isDone ? 'scoreNormal' : 'accent'} />
      <Stack gap="none" flex>
        <Text variant="subheading">{title}</Text>
        <Text color="textMuted">{isDone ? 'Done' : description}</Text>
      </Stack>
    </Stack>
  );
}
