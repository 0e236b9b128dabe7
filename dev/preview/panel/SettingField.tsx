import type { PreviewSettings } from '../PreviewSettings';
import { updateSettings, useSettings } from '../settings';
import { useRunAction } from './Section';

const MAX_SEGMENT_COUNT = 3;

interface SettingFieldProps<Name extends keyof PreviewSettings> {
  name: Name;
  label: string;
  /** The values by their labels. */
  options: Record<string, PreviewSettings[Name]>;
}

/** Edits one setting with a segmented control, or with a menu when it has many options. */
export function SettingField<Name extends keyof PreviewSettings>({
  name,
  label,
  options,
}: SettingFieldProps<Name>) {
  const runAction = useRunAction();
  const value = useSettings(settings => settings[name]);
  const optionLabels = Object.keys(options);
  const selectedLabel = optionLabels.find(
    optionLabel => options[optionLabel] === value,
  );

  function selectOption(optionLabel: string) {
    void runAction(() => updateSettings({ [name]: options[optionLabel] }));
  }

  return (
    <div className="field">
      {label}
      {optionLabels.length > MAX_SEGMENT_COUNT ? (
        <select
          aria-label={label}
          value={selectedLabel}
          onChange={({ target }) => selectOption(target.value)}
        >
          {optionLabels.map(optionLabel => (
            <option key={optionLabel}>{optionLabel}</option>
          ))}
        </select>
      ) : (
        <div role="group" aria-label={label} className="segments">
          {optionLabels.map(optionLabel => (
            <button
              key={optionLabel}
              aria-pressed={optionLabel === selectedLabel}
              onClick={() => selectOption(optionLabel)}
            >
              {optionLabel}
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
