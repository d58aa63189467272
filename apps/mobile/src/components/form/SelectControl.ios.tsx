import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';

import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { useTheme } from '../theme';
import { PickerButton } from './InputBox';
import type { SelectControlProps } from './pickerProps';

/** The iOS picker is a tall wheel, so it waits in a sheet. */
export function SelectControl({ label, options, value, onChange }: SelectControlProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerButton label={label} shown={shown} icon="chevron-down" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={label} onClose={close} footer={<Button label="Done" onPress={close} />}>
        <Picker
          selectedValue={value}
          onValueChange={(picked) => onChange(picked)}
          itemStyle={{ color: colors.text }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}
