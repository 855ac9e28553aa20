import type { ReactElement } from 'react';
import { useLayout } from '@/design/layout';
import { useLook } from '@/design/theme';
import { control, corner, face } from '@/design/tokens';
import type { TimePickerProps } from '@/services/timePicker/timePicker';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { palette, dark } = useLook();
  const { fontScale } = useLayout();
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        minHeight: control.touch,
        padding: '0 12px',
        border: 0,
        borderRadius: corner.field,
        background: palette.tint,
        color: palette.accent,
        colorScheme: dark ? 'dark' : 'light',
        font: `${16 * fontScale}px ${face.semibold}`,
      }}
    />
  );
}
