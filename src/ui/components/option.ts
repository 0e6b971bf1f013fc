import { type IconComponent } from './Icon';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  disabled?: boolean;
}

/** The props of a control that chooses one of several options. */
export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  /** Null selects no option, such as for a selection with mixed values. */
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}
