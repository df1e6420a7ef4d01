import { useIsStaff } from '../../auth/currentTeam';
import { AvailabilityScreen } from '../../screens/AvailabilityScreen';
import { ExternalTrainingScreen } from '../../screens/ExternalTrainingScreen';
import { formOptions } from '../screenOptions';

export const planningRoutes = {
  Availability: {
    if: useIsStaff,
    screen: AvailabilityScreen,
    options: { ...formOptions, title: 'Availability' },
  },
  ExternalTraining: {
    screen: ExternalTrainingScreen,
    options: { ...formOptions, title: 'Training elsewhere' },
  },
};
