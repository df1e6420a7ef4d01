import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, typography, useTheme } from '../../theme';
import { Field, Icon, playSelectionHaptic, Stack, Text, Touchable } from '../../ui';
import type { DraftError, RpeDraft } from './teamRpeDrafts';

const CELL_WIDTH = 52;
const COLUMN_TITLES = ['RPE', 'Min', 'Absent'];

export function TeamRpeHeader(): ReactNode {
  return (
    <Stack direction="row" gap="xs" aria-hidden style={styles.row}>
      <Text variant="label" style={styles.name}>
        Player
      </Text>
      {COLUMN_TITLES.map((title) => (
        <Text
          key={title}
          variant="label"
          align="center"
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </Text>
      ))}
    </Stack>
  );
}

type Props = {
  name: string;
  /** An empty row of a player who is out is not a missing form. */
  isOut: boolean;
  draft: RpeDraft;
  defaultMinutes: number;
  error: DraftError | undefined;
  /** False when only an absence can be marked. */
  acceptsEffort: boolean;
  onChange: (draft: RpeDraft) => void;
};

export function TeamRpeRow({
  name,
  isOut,
  draft,
  defaultMinutes,
  error,
  acceptsEffort,
  onChange,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { absent } = draft;
  const isEditable = acceptsEffort && !absent;

  return (
    <Stack style={styles.row}>
      <Field label={name} hideLabel error={error?.message}>
        <Stack direction="row" gap="xs">
          <Text variant="bodyStrong" color={absent ? 'textMuted' : 'text'} style={styles.name}>
            {name}
            {isOut && <Text color="textMuted"> · Out</Text>}
          </Text>
          <NumberCell
            aria-label={`RPE of ${name}`}
            value={absent ? '' : draft.rpe}
            placeholder={isEditable ? '–' : undefined}
            maxLength={3}
            editable={isEditable}
            hasError={error?.field === 'rpe'}
            onChangeText={(rpe) => onChange({ ...draft, rpe })}
          />
          <NumberCell
            aria-label={`Minutes of ${name}`}
            value={absent ? '' : draft.minutes}
            placeholder={isEditable ? String(defaultMinutes) : undefined}
            maxLength={4}
            editable={isEditable}
            hasError={error?.field === 'minutes'}
            onChangeText={(minutes) => onChange({ ...draft, minutes })}
          />
          <Touchable
            role="checkbox"
            aria-checked={absent}
            aria-label={`${name} was absent`}
            onPress={() => {
              playSelectionHaptic();
              onChange({ ...draft, absent: !absent });
            }}
            style={[styles.cell, styles.checkbox, absent && { backgroundColor: colors.accentSoft }]}
          >
            <Icon
              name={absent ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={absent ? 'accent' : 'borderStrong'}
            />
          </Touchable>
        </Stack>
      </Field>
    </Stack>
  );
}

function NumberCell({
  hasError,
  ...inputProps
}: TextInputProps & { hasError: boolean }): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      {...inputProps}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={1.4}
      style={[
        styles.cell,
        styles.input,
        {
          color: colors.text,
          backgroundColor: inputProps.editable ? colors.surfaceRaised : 'transparent',
          borderColor: hasError ? colors.error : colors.border,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  name: { flex: 1 },
  title: { width: CELL_WIDTH, letterSpacing: 0 },
  cell: { width: CELL_WIDTH, minHeight: MIN_TOUCH_TARGET, borderRadius: radius.md },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  input: {
    padding: 0,
    borderWidth: 1,
    fontFamily: typography.subheading.fontFamily,
    fontSize: typography.subheading.fontSize,
    textAlign: 'center',
  },
});
