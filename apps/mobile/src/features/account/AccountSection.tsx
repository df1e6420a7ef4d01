import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, RowGroup, SectionLabel } from '../../ui';
import { DownloadDataRow } from './DownloadDataRow';
import { SignOutAllDevicesRow } from './SignOutAllDevicesRow';
import { SignOutRow } from './SignOutRow';

/** The last part of Settings. */
export function AccountSection(): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel title="Account" />
      <RowGroup>
        <ListRow
          icon="finger-print"
          title="Passkeys"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy"
          subtitle="Who sees what"
          onPress={() => navigation.navigate('Privacy')}
        />
        <DownloadDataRow />
        <SignOutAllDevicesRow />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
