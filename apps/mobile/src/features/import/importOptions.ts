import type { Schemas } from '../../api/types';

type Options = Schemas['ImportOptions'];

/** The props of each part of the preview that changes how the file is read. */
export interface PreviewPartProps {
  preview: Schemas['ImportPreview'];
  onChangeOptions: (update: (options: Options) => Options) => void;
}

/** Drops the answers that described the field's previous column. */
export function chooseColumn(options: Options, choice: Schemas['ColumnChoice']): Options {
  return {
    ...options,
    columns: [...(options.columns ?? []), choice],
    scales: options.scales?.filter(({ field }) => field !== choice.field),
    dateOrder: choice.field === 'date' ? undefined : options.dateOrder,
  };
}

export function chooseScale(options: Options, choice: Schemas['ScaleChoice']): Options {
  const otherChoices = options.scales?.filter(({ field }) => field !== choice.field) ?? [];
  return { ...options, scales: [...otherChoices, choice] };
}

export function choosePlayer(options: Options, choice: Schemas['PlayerChoice']): Options {
  const otherChoices = options.players?.filter(({ name }) => name !== choice.name) ?? [];
  return { ...options, players: [...otherChoices, choice] };
}
