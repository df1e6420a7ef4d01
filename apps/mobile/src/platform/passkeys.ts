import * as NativePasskeys from 'react-native-passkeys';

/** Options and results have WebAuthn's JSON form. A result is null when the user cancels. */
export interface Passkeys {
  isSupported: () => boolean;
  createCredential: (options: unknown) => Promise<object | null>;
  createAssertion: (options: unknown) => Promise<object | null>;
}

type CreationOptions = Parameters<typeof NativePasskeys.create>[0];
type RequestOptions = Parameters<typeof NativePasskeys.get>[0];

/** The library's own result types refer to a package that it does not depend on. */
interface NativeCredential {
  id: string;
  rawId: string;
  response: {
    clientDataJSON: string;
    attestationObject?: string;
    authenticatorData?: string;
    signature?: string;
  };
}

// Results keep only the fields that the server verifies: the others differ between platforms.
export const passkeys: Passkeys = {
  isSupported: NativePasskeys.isSupported,
  createCredential: async (options) => {
    const result: NativeCredential | null = await NativePasskeys.create(
      options as CreationOptions,
    ).catch(ignoreCancellation);
    if (result === null) {
      return null;
    }
    const { clientDataJSON, attestationObject } = result.response;
    return { ...getIdentity(result), response: { clientDataJSON, attestationObject } };
  },
  createAssertion: async (options) => {
    const result: NativeCredential | null = await NativePasskeys.get(
      options as RequestOptions,
    ).catch(ignoreCancellation);
    if (result === null) {
      return null;
    }
    const { clientDataJSON, authenticatorData, signature } = result.response;
    return { ...getIdentity(result), response: { clientDataJSON, authenticatorData, signature } };
  },
};

function getIdentity({ id, rawId }: NativeCredential): object {
  return { id, rawId, type: 'public-key' };
}

/** iOS reports a cancellation in `code`, Android in `message`, and WebAuthn in `name`. */
function ignoreCancellation(error: Error & { code?: unknown }): null {
  if (
    error.code === 'ERR_USER_CANCELLED' ||
    error.message.includes('UserCancelled') ||
    error.name === 'NotAllowedError'
  ) {
    return null;
  }
  throw error;
}
