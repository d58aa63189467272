import { DEFAULT_DISPLAY, type Display, type DisplayChoices } from '@steadwell/domain/text';
import type { ReactElement } from 'react';

import { Button, Card, Column, type Option, Screen, SectionLabel, showFailure, Text } from '@/components';
import { Segments } from '@/components/Segments';
import { useDisplay, useScreensHeld } from '@/state/display';
import { editPreferences, usePreferences } from '@/state/preferences';

type Choices<Setting extends keyof Display> = readonly (readonly [Display[Setting], label?: string])[];

const SETTINGS = Object.keys(DEFAULT_DISPLAY) as (keyof Display)[];

function save(choices: DisplayChoices): void {
  editPreferences(choices).catch(showFailure);
}

interface SettingProps<Name extends keyof Display> {
  readonly name: Name;
  readonly label: string;
  readonly choices: Choices<Name>;
}

function Setting<Name extends keyof Display>({ name, label, choices }: SettingProps<Name>): ReactElement {
  const current = useDisplay(({ settings }) => settings[name]);
  const options = choices.map(([value, text]): Option<Display[Name]> => ({
    value,
    label: text ?? String(value),
  }));
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Segments
        label={label}
        options={options}
        value={current}
        onChange={(value) => save({ [name]: value })}
      />
    </Column>
  );
}

export function UnitsScreen(): ReactElement {
  const preferences = usePreferences();
  useScreensHeld();
  return (
    <Screen title="Units and formats" subtitle="They follow your device until you choose" backTo="/profile">
      <SectionLabel title="Units" />
      <Card>
        <Setting name="weightUnit" label="Weight" choices={[['kg'], ['lb', 'Pounds'], ['st', 'Stone']]} />
        <Setting name="heightUnit" label="Height" choices={[['cm'], ['ft', 'Feet and inches']]} />
        <Setting name="temperatureUnit" label="Temperature" choices={[['°C'], ['°F']]} />
        <Setting name="glucoseUnit" label="Glucose" choices={[['mmol/L'], ['mg/dL']]} />
        <Setting
          name="labUnits"
          label="Lab trends"
          choices={[
            ['printed', 'As printed'],
            ['si', 'SI units'],
            ['conventional', 'US units'],
          ]}
        />
      </Card>
      <SectionLabel title="Formats" />
      <Card>
        <Setting
          name="clock"
          label="Time"
          choices={[
            ['24h', '20:00'],
            ['12h', '8:00 pm'],
          ]}
        />
        <Setting
          name="dateOrder"
          label="Date"
          choices={[
            ['dmy', 'Day first'],
            ['mdy', 'Month first'],
            ['ymd', 'Year first'],
          ]}
        />
        <Setting
          name="decimalMark"
          label="Numbers"
          choices={[
            ['.', '72.4'],
            [',', '72,4'],
          ]}
        />
        <Setting
          name="firstWeekday"
          label="The week starts on"
          choices={[
            [1, 'Monday'],
            [7, 'Sunday'],
            [6, 'Saturday'],
          ]}
        />
        <Setting name="paper" label="Paper" choices={[['A4'], ['Letter']]} />
      </Card>
      {SETTINGS.some((name) => preferences[name]) && (
        <Button
          variant="plain"
          label="Follow my device again"
          onPress={() => save(Object.fromEntries(SETTINGS.map((name) => [name, null])))}
        />
      )}
    </Screen>
  );
}
