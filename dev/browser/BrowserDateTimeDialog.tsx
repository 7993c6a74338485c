import type { ReactElement } from 'react';

import type { DateTimeDialogProps } from '@/lib/device';

import { type DateTimeInputProps, FakeDateTimeDialog } from '../fakes/FakeDateTimeDialog';

function HtmlDateTimeInput({ mode, onChangeText, ...props }: DateTimeInputProps): ReactElement {
  return (
    <input
      {...props}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      style={{ font: '16px system-ui', padding: 12, borderRadius: 12, border: '1px solid gray' }}
      onChange={(event) => onChangeText(event.target.value)}
    />
  );
}

export function BrowserDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return <FakeDateTimeDialog {...props} Input={HtmlDateTimeInput} />;
}
