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
export { DateInput, SelectInput, TimeInput } from './PickerInputs';
export { TextBox } from './TextBox';
