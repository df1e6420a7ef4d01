import type { ReactElement } from 'react';

import type { Tone } from '../../theme';
import { type IconName, ListRow, RowGroup, SectionLabel } from '../../ui';

export interface Fact {
  icon: IconName;
  title: string;
  detail: string;
}

type Props = { title: string; facts: readonly Fact[]; tone?: Tone };

/** A labelled card of statements about the user's data. */
export function FactList({ title, facts, tone }: Props): ReactElement {
  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>
        {facts.map((fact) => (
          <ListRow
            key={fact.title}
            icon={fact.icon}
            tone={tone}
            title={fact.title}
            subtitle={fact.detail}
          />
        ))}
      </RowGroup>
    </>
  );
}
