import type { ReactElement } from 'react';

import { listTimeZoneOptions } from '../../lib/timeZones';
import { OptionPickerField } from '../../ui';

type Props = { hint: string; value: string; onChange: (timeZone: string) => void; error?: string };

export function TimeZoneField(props: Props): ReactElement {
  return (
    <OptionPickerField {...props} label="Time zone" options={listTimeZoneOptions(props.value)} />
  );
}
