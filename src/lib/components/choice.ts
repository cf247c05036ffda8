export type ChoiceOption<Value> = { value: Value; label: string };

/** The props shared by every control that selects one of several options. */
export type ChoiceProps<Value extends string> = {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function getSelectedLabel<Value extends string>({
  options,
  value,
}: ChoiceProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? "";
}
