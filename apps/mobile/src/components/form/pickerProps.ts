import type { CalendarDate } from '@steadwell/domain/records';

import type { Option } from '../options';

export interface DateTimeControlProps {
  readonly mode: 'date' | 'time';
  readonly label: string;
  /** `2027-05-04` or `08:00`; empty while there is none. */
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly min?: CalendarDate | null;
  readonly max?: CalendarDate | null;
}

export interface SystemPickerProps {
  readonly mode: 'date' | 'time';
  readonly title: string;
  readonly initial: Date;
  readonly minimumDate?: Date;
  readonly maximumDate?: Date;
  readonly onPick: (picked: Date) => void;
  readonly onCancel: () => void;
}

export interface SelectControlProps {
  readonly label: string;
  readonly options: readonly Option<string>[];
  readonly value: string;
  readonly onChange: (value: string) => void;
}
