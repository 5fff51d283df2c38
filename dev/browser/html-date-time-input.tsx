import { type ReactElement, useState } from 'react';

import type { DateTimeInputProps } from '@/lib/services';

export function HtmlDateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
  colorScheme,
  appearance: { paddingHorizontal, ...appearance },
}: DateTimeInputProps): ReactElement {
  // The element's value is empty while a segment is cleared; restoring `value` would undo the edit.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={isIncomplete ? '' : value}
      onChange={({ target }) => {
        setIsIncomplete(target.value === '');
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setIsIncomplete(false)}
      style={{
        ...appearance,
        colorScheme,
        paddingInline: paddingHorizontal,
        border: 'none',
        boxSizing: 'border-box',
        minWidth: 0,
        width: '100%',
      }}
    />
  );
}
