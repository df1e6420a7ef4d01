import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentMembership } from '../../auth/currentTeam';
import { ActionSheet, Avatar, Badge, Icon, ListRow, Text } from '../../ui';
import { useStaffMemberActions } from './useStaffMemberActions';

export function StaffMemberRow({ member }: { member: Schemas['StaffMember'] }): ReactNode {
  const ownMembership = useCurrentMembership();
  const actions = useStaffMemberActions(member);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSelf = member.membershipId === ownMembership.id;
  const hasMenu = ownMembership.role === 'owner' && !isSelf;

  return (
    <>
      <ListRow
        title={isSelf ? `${member.displayName} (you)` : member.displayName}
        leading={<Avatar name={member.displayName} />}
        trailing={
          member.role === 'owner' ? (
            <Badge label="Owner" tone="accent" />
          ) : (
            hasMenu && <Icon name="ellipsis-horizontal" />
          )
        }
        onPress={hasMenu ? () => setIsMenuOpen(true) : undefined}
      >
        <Text color="textMuted" numberOfLines={1}>
          {member.email}
        </Text>
      </ListRow>
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={member.displayName}
        actions={actions}
      />
    </>
  );
}
