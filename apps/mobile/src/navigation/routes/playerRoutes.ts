import { AddPlayerScreen } from '../../screens/AddPlayerScreen';
import { EditPlayerScreen } from '../../screens/EditPlayerScreen';
import { PlayerInviteScreen } from '../../screens/PlayerInviteScreen';
import { PlayerProfileScreen } from '../../screens/PlayerProfileScreen';
import { formOptions } from '../screenOptions';

export const playerRoutes = {
  PlayerProfile: {
    screen: PlayerProfileScreen,
    options: { title: 'Player' },
    linking: 'players/:playerId',
  },
  AddPlayer: { screen: AddPlayerScreen, options: { ...formOptions, title: 'Add player' } },
  EditPlayer: { screen: EditPlayerScreen, options: { ...formOptions, title: 'Edit player' } },
  PlayerInvite: { screen: PlayerInviteScreen, options: { title: 'Invite' } },
};
