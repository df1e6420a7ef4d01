import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '../../api/ApiError';
import { applyServerError } from '../../api/formErrors';
import type { Schemas } from '../../api/types';
import { useUpdateTagMutation } from './tagQueries';
import { tagSchema } from './tagSchema';
import { TagSheet } from './TagSheet';

type Props = { tag: Schemas['Tag']; onClose: () => void };

export function EditTagSheet({ tag, onClose }: Props): ReactNode {
  const updateTag = useUpdateTagMutation(tag.id);
  const form = useForm({
    resolver: zodResolver(tagSchema),
    defaultValues: { label: tag.label, color: tag.color },
  });

  function showError(error: Error): void {
    if (error instanceof ApiError && error.code === 'alreadyExists') {
      form.setError('label', { message: 'Another tag already has this name.' });
    } else {
      applyServerError(form, error);
    }
  }

  const submitForm = form.handleSubmit((values) =>
    updateTag.mutate(values, { onSuccess: onClose, onError: showError }),
  );

  return (
    <TagSheet
      title="Edit tag"
      submitLabel="Save tag"
      control={form.control}
      isSaving={updateTag.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    />
  );
}
