import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  ExternalTrainingForm,
  type ExternalTrainingSubject,
} from '../features/rpe/ExternalTrainingForm';

export function ExternalTrainingScreen({
  route,
}: StaticScreenProps<ExternalTrainingSubject>): ReactNode {
  return <ExternalTrainingForm {...route.params} />;
}
