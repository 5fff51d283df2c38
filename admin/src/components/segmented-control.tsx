import { type ReactNode, useId } from 'react';

interface SegmentedControlProps<Value extends string> {
  label: string;
  labelByValue: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  labelByValue,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const groupName = useId();
  return (
    <div className="segmented-control" role="radiogroup" aria-label={label}>
      {(Object.keys(labelByValue) as Value[]).map((optionValue) => (
        <label key={optionValue}>
          <input
            type="radio"
            name={groupName}
            checked={optionValue === value}
            onChange={() => onChange(optionValue)}
          />
          {labelByValue[optionValue]}
        </label>
      ))}
    </div>
  );
}
