import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { useIsSignedIn } from '../auth/AuthProvider';
import { InviteCodeForm } from '../features/joining/InviteCodeForm';
import { InviteConfirmation } from '../features/joining/InviteConfirmation';
import { setPendingInviteCode } from '../features/joining/pendingInvite';
import { usePreviewInviteMutation } from '../features/teams/teamQueries';

export function JoinTeamScreen({
  route,
}: StaticScreenProps<{ code?: string } | undefined>): ReactElement {
  const initialCode = route.params?.code ?? '';
  const JoinFlow = useIsSignedIn() ? SignedInJoinFlow : SignedOutJoinFlow;
  return <JoinFlow key={initialCode} initialCode={initialCode} />;
}

function SignedOutJoinFlow({ initialCode }: { initialCode: string }): ReactElement {
  const navigation = useNavigation();

  // An abandoned code must not open for the next user who signs in. Sign-in emits no such event.
  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingInviteCode(null)),
    [navigation],
  );

  function continueToSignIn(code: string): void {
    setPendingInviteCode(code);
    navigation.navigate('SignIn', { purpose: 'join' });
  }

  return <InviteCodeForm initialCode={initialCode} onSubmit={continueToSignIn} />;
}

function SignedInJoinFlow({ initialCode }: { initialCode: string }): ReactElement {
  const preview = usePreviewInviteMutation();
  const { mutate: previewInvite } = preview;

  useEffect(() => {
    if (initialCode !== '') {
      previewInvite(initialCode);
    }
  }, [initialCode, previewInvite]);

  if (preview.isSuccess) {
    return (
      <InviteConfirmation code={preview.variables} invite={preview.data} onCancel={preview.reset} />
    );
  }
  return (
    <InviteCodeForm
      initialCode={initialCode}
      isSubmitting={preview.isPending}
      error={preview.error ? getErrorMessage(preview.error) : undefined}
      onSubmit={previewInvite}
    />
  );
}
