import type { ReactElement } from 'react';

import { useMeQuery } from '../../auth/useMeQuery';
import { Avatar, ListRow, RowGroup } from '../../ui';

export function AccountCard(): ReactElement | null {
  const user = useMeQuery().data?.user;
  if (user === undefined) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.displayName} size={52} />}
        title={user.displayName}
        subtitle={user.email}
      />
    </RowGroup>
  );
}
