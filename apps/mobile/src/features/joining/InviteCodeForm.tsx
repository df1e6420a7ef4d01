import { type ReactElement, useState } from 'react';

import { Button, Screen, TextField } from '../../ui';
import { codeInputStyle } from '../forms/codeInputStyle';
import { FormIntro } from '../forms/FormIntro';

const CODE_LENGTH = 8;

const ENTRY_INTRO = {
  title: 'Enter your invite code',
  message: 'Ask your coach for your code. It has 8 characters, and works once within 14 days.',
};
const LINK_INTRO = {
  title: "You've been invited",
  message: 'Your code is filled in. Continue to see the team before you join.',
};

interface InviteCodeFormProps {
  initialCode: string;
  isSubmitting?: boolean;
  error?: string;
  /** Receives the code in upper case, without spaces or hyphens. */
  onSubmit: (code: string) => void;
}

export function InviteCodeForm({
  initialCode,
  isSubmitting,
  error,
  onSubmit,
}: InviteCodeFormProps): ReactElement {
  const [text, setText] = useState(initialCode);
  const [hasLengthError, setHasLengthError] = useState(false);

  function submitCode(): void {
    const code = text.replace(/[\s-]/g, '').toUpperCase();
    setHasLengthError(code.length !== CODE_LENGTH);
    if (code.length === CODE_LENGTH) {
      onSubmit(code);
    }
  }

  return (
    <Screen footer={<Button label="Continue" loading={isSubmitting} onPress={submitCode} />}>
      <FormIntro
        icon="ticket-outline"
        {...(initialCode !== '' && error === undefined ? LINK_INTRO : ENTRY_INTRO)}
      />
      <TextField
        label="Invite code"
        value={text}
        onChangeText={setText}
        error={hasLengthError ? `A code has ${CODE_LENGTH} letters and digits.` : error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={initialCode === ''}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
        maxFontSizeMultiplier={1.4}
        style={codeInputStyle}
      />
    </Screen>
  );
}
