import { PlayerReportScreen } from '../../screens/PlayerReportScreen';

export const reportRoutes = {
  PlayerReport: { screen: PlayerReportScreen, options: { title: 'Player report' } },
};
