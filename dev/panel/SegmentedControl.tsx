import { useId } from 'react';
import { listOptionIds } from '../previewOptions';

interface Props<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: Props<Value>) {
  const groupName = useId();
  return (
    <div className="segments" role="radiogroup" aria-label={label}>
      {listOptionIds(optionLabels).map(option => (
        <label key={option}>
          <input
            type="radio"
            name={groupName}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {optionLabels[option]}
        </label>
      ))}
    </div>
  );
}
