import { InvitePlayersScreen } from '../../screens/InvitePlayersScreen';
import { InviteStaffScreen } from '../../screens/InviteStaffScreen';
import { StaffInviteScreen } from '../../screens/StaffInviteScreen';
import { StaffScreen } from '../../screens/StaffScreen';
import { TagsScreen } from '../../screens/TagsScreen';
import { TeamDetailsScreen } from '../../screens/TeamDetailsScreen';
import { ThresholdScreen } from '../../screens/ThresholdScreen';
import { formOptions } from '../screenOptions';

export const teamSettingsRoutes = {
  TeamDetails: { screen: TeamDetailsScreen, options: { ...formOptions, title: 'Team details' } },
  Threshold: {
    screen: ThresholdScreen,
    options: { ...formOptions, title: 'Low-wellness threshold' },
  },
  Tags: { screen: TagsScreen, options: { title: 'Tags' } },
  InvitePlayers: { screen: InvitePlayersScreen, options: { title: 'Player invites' } },
  Staff: { screen: StaffScreen, options: { title: 'Staff' } },
  InviteStaff: { screen: InviteStaffScreen, options: { ...formOptions, title: 'Invite staff' } },
  StaffInvite: { screen: StaffInviteScreen, options: { title: 'Staff invite' } },
};
