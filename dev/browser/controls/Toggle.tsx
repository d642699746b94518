import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  isInitiallyOn?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isInitiallyOn = true, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isInitiallyOn}
        onChange={(event) => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}
