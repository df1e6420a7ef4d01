import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { pickDocument } from '../../platform/documentPicker';
import { Banner, Button, NavigationCard, Screen, SegmentedControl, TextField } from '../../ui';
import { ReadOnlyBanner } from '../teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { ExampleCard } from './ExampleCard';
import { type ImportUpload, MAX_FILE_BYTES } from './importQueries';
import { KIND_TEXT } from './importText';

const KINDS = ['roster', 'wellness', 'rpe'] as const;

type Props = {
  kind: Schemas['ImportKind'];
  onChangeKind: (kind: Schemas['ImportKind']) => void;
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onUpload: (upload: ImportUpload) => void;
};

export function SourceStep({
  kind,
  onChangeKind,
  pastedText,
  onChangePastedText,
  onUpload,
}: Props): ReactNode {
  const isWritable = useIsTeamWritable();
  const [pickerError, setPickerError] = useState<string | null>(null);

  async function pickFile(): Promise<void> {
    setPickerError(null);
    try {
      const document = await pickDocument();
      if (document === null) return;
      if (document.content.size > MAX_FILE_BYTES) {
        document.discard();
        setPickerError(`${document.name} is over the 10 MB limit. Split it, and import each part.`);
        return;
      }
      onUpload({ id: randomUUID(), ...document });
    } catch {
      setPickerError("Couldn't open that file. Download it to this phone, then try again.");
    }
  }

  return (
    <Screen
      footer={
        pastedText.trim() !== '' && (
          <Button
            label="Preview"
            disabled={!isWritable}
            onPress={() => onUpload({ id: randomUUID(), name: 'Pasted text', content: pastedText })}
          />
        )
      }
    >
      <ReadOnlyBanner />
      <SegmentedControl
        accessibilityLabel="What to import"
        options={KINDS.map((value) => ({ value, label: KIND_TEXT[value].label }))}
        value={kind}
        onChange={onChangeKind}
      />
      <ExampleCard kind={kind} />
      <NavigationCard
        highlighted
        icon="document-attach-outline"
        title="Choose a file"
        subtitle="Excel or CSV. You check it before anything is saved."
        disabled={!isWritable}
        onPress={() => void pickFile()}
      />
      {pickerError !== null && <Banner tone="error" message={pickerError} />}
      <TextField
        label={kind === 'roster' ? 'Or paste a list' : 'Or paste rows'}
        placeholder={kind === 'roster' ? 'One player on each line' : 'Include the headings'}
        value={pastedText}
        onChangeText={onChangePastedText}
        editable={isWritable}
        multiline
        autoCorrect={false}
        autoCapitalize="words"
        textAlignVertical="top"
        style={styles.pasteInput}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pasteInput: { minHeight: 112, maxHeight: 240 },
});
