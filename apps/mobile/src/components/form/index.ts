export { FieldError, FieldFrame } from './FieldFrame';
export {
  ChipsField,
  DateField,
  MultiChipsField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
} from './Fields';
export { GoalField } from './GoalField';
export { DateInput, SelectInput, TimeInput } from './PickerInputs';
export { QuantityField } from './QuantityField';
export { SubmitButton } from './SubmitButton';
