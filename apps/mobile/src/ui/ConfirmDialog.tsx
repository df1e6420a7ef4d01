import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextField } from './TextField';

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Text that the user must type before the confirm button is enabled. */
  typedConfirmation?: string;
};

type Props = ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  typedConfirmation,
  onAnswer,
}: Props): ReactNode {
  const [typedText, setTypedText] = useState('');
  const canConfirm = typedConfirmation === undefined || typedText.trim() === typedConfirmation;

  return (
    <Modal visible onDismiss={() => onAnswer(false)} contentContainerStyle={styles.modal}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
        >
          <Card style={styles.card}>
            <Stack gap="sm">
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <Text color="textMuted">{message}</Text>
            </Stack>
            {typedConfirmation !== undefined && (
              <Stack gap="sm">
                <Text variant="bodyStrong">Type “{typedConfirmation}” to confirm</Text>
                <TextField
                  label={`Type ${typedConfirmation} to confirm`}
                  hideLabel
                  value={typedText}
                  onChangeText={setTypedText}
                  autoCapitalize="none"
                  autoCorrect={false}
                />
              </Stack>
            )}
            <Stack gap="xs">
              <Button
                label={confirmLabel}
                variant={destructive ? 'destructive' : 'primary'}
                disabled={!canConfirm}
                onPress={() => onAnswer(true)}
              />
              <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} />
            </Stack>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1, pointerEvents: 'box-none', shadowOpacity: 0 },
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  scrollView: { flexGrow: 0, margin: spacing.xl },
  card: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
});
