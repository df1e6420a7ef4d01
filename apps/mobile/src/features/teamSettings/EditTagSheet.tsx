import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '../../api/ApiError';
import { applyServerError } from '../../api/formErrors';
import type { Schemas } from '../../api/types';
import { BottomSheet, Button } from '../../ui';
import { TagFields } from '../tags/TagFields';
import { useUpdateTagMutation } from '../tags/tagQueries';
import { tagSchema } from '../tags/tagSchema';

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
    <BottomSheet
      visible
      onClose={onClose}
      title="Edit tag"
      footer={<Button label="Save tag" loading={updateTag.isPending} onPress={submitForm} />}
    >
      <TagFields control={form.control} onSubmit={submitForm} />
    </BottomSheet>
  );
}
