import type { ReactNode } from 'react';

export function ControlRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div className="control-row" role="group" aria-label={label}>
      <p>{label}</p>
      <div>{children}</div>
    </div>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  /** Values by button label. */
  options: Record<string, NoInfer<Value>>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ label, options, value, onChange }: ChoiceRowProps<Value>) {
  return (
    <ControlRow label={label}>
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <button key={optionLabel} aria-pressed={optionValue === value} onClick={() => onChange(optionValue)}>
          {optionLabel}
        </button>
      ))}
    </ControlRow>
  );
}
