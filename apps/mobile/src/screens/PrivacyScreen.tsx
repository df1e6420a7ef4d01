import type { ReactElement } from 'react';

import { type Fact, FactList } from '../features/account/FactList';
import { FormIntro } from '../features/forms/FormIntro';
import { Screen } from '../ui';

const AUDIENCES: Fact[] = [
  {
    icon: 'clipboard-outline',
    title: "The team's staff",
    detail:
      "See each player's answers, comments, load, photo and birth date. Alerts, notes and tags are for staff only. They can export reports.",
  },
  {
    icon: 'person-outline',
    title: 'Each player',
    detail: 'Sees their own answers, load, photo and sessions.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Teammates and other teams',
    detail: 'See nothing about a player: no scores, no comments and no photo.',
  },
  {
    icon: 'server-outline',
    title: 'Whoever runs your Squadwell server',
    detail: 'Stores and backs up the data. Squadwell has no adverts and no trackers.',
  },
];

const SAFEGUARDS: Fact[] = [
  {
    icon: 'notifications-outline',
    title: 'Notifications and emails',
    detail: "Never show a player's name with a score, an answer or a comment.",
  },
  {
    icon: 'image-outline',
    title: 'Photos',
    detail: 'Are stored without their location or camera details.',
  },
  {
    icon: 'exit-outline',
    title: 'Leaving a team',
    detail: "A player's past answers stay in that team's reports, under their name.",
  },
  {
    icon: 'trash-outline',
    title: 'Deleting an account',
    detail:
      'Erases the name, photo, birth date, comments, body map and staff notes. The numbers stay as “Former player”.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <FormIntro
        icon="lock-closed-outline"
        title="Who sees what"
        message="How a player feels stays between that player and their team's staff."
      />
      <FactList title="People" facts={AUDIENCES} />
      <FactList title="Good to know" facts={SAFEGUARDS} tone="neutral" />
    </Screen>
  );
}
