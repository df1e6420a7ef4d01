import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** It outlives the React tree, which remounts at sign-in. */
let pendingInviteCode: string | null = null;

/** Remembers the invite code that was entered before signing in. Null forgets it. */
export function setPendingInviteCode(code: string | null): void {
  pendingInviteCode = code;
}

function takePendingInviteCode(): string | null {
  const code = pendingInviteCode;
  pendingInviteCode = null;
  return code;
}

/** Reopens the invite that was entered before signing in. */
export function useResumeInvite(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const code = takePendingInviteCode();
    if (code !== null) {
      navigation.navigate('JoinTeam', { code }, { pop: true });
    }
  }, [navigation]);
}
