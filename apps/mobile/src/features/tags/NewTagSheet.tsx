import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { applyServerError } from '../../api/formErrors';
import type { Schemas } from '../../api/types';
import { suggestTagColor } from './tagColors';
import { useCreateTagMutation } from './tagQueries';
import { tagSchema } from './tagSchema';
import { TagSheet } from './TagSheet';

type Props = {
  existingTags: readonly Schemas['Tag'][];
  /** Receives the new tag, or the existing one with the same label. */
  onDone: (tag: Schemas['Tag']) => void;
  onClose: () => void;
};

export function NewTagSheet({ existingTags, onDone, onClose }: Props): ReactNode {
  const createTag = useCreateTagMutation();
  const [id] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(tagSchema),
    defaultValues: { label: '', color: suggestTagColor(existingTags) },
  });

  const submitForm = form.handleSubmit((values) => {
    const existingTag = existingTags.find(
      ({ label }) => label.toLowerCase() === values.label.toLowerCase(),
    );
    if (existingTag) {
      onDone(existingTag);
      return;
    }
    createTag.mutate(
      { id, ...values },
      { onSuccess: (tag) => onDone(tag), onError: (error) => applyServerError(form, error) },
    );
  });

  return (
    <TagSheet
      title="New tag"
      submitLabel="Create tag"
      control={form.control}
      isSaving={createTag.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    />
  );
}
