import { type ReactNode, useState } from 'react';

import { spacing } from '../../theme';
import { Chip, Field, Stack } from '../../ui';
import { NewTagSheet } from './NewTagSheet';
import { useTagsQuery } from './tagQueries';

type Props = { value: readonly string[]; onChange: (tagIds: string[]) => void; error?: string };

/** Selects any number of the team's tags by id, and can create one. */
export function TagPickerField({ value, onChange, error }: Props): ReactNode {
  const { data: tags = [], isLoadingError } = useTagsQuery();
  const [isCreating, setIsCreating] = useState(false);

  function setSelected(tagId: string, isSelected: boolean): void {
    const otherTagIds = value.filter((id) => id !== tagId);
    onChange(isSelected ? [...otherTagIds, tagId] : otherTagIds);
  }

  return (
    <Field
      label="Tags"
      hint="Use tags to filter your players. Only staff see them."
      error={isLoadingError ? "Couldn't load your tags. You can add them later." : error}
    >
      <Stack direction="row" gap="none" wrap style={{ columnGap: spacing.sm }}>
        {tags.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            icon={value.includes(id) ? 'checkmark' : undefined}
            selected={value.includes(id)}
            onPress={() => setSelected(id, !value.includes(id))}
          />
        ))}
        <Chip label="New tag" icon="add" onPress={() => setIsCreating(true)} />
      </Stack>
      {isCreating && (
        <NewTagSheet
          existingTags={tags}
          onClose={() => setIsCreating(false)}
          onDone={({ id }) => {
            setSelected(id, true);
            setIsCreating(false);
          }}
        />
      )}
    </Field>
  );
}
