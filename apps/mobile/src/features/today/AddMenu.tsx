import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton, ListGroup, ListRow, Sheet } from '@/components';

export const addMedicine = (): void => router.push('/item/edit?type=medication');
export const addLabReport = (): void => router.push('/labs/upload');

/** The plus on Today. */
export function AddMenu({ onLogReading }: { readonly onLogReading: () => void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const then = (next: () => void) => (): void => {
    setIsOpen(false);
    next();
  };
  return (
    <>
      <IconButton icon="add" variant="filled" label="Add" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Add" onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow icon="pill" title="Medicine" subtitle="With its reminders" onPress={then(addMedicine)} />
          <ListRow
            icon="pulse-outline"
            title="Reading"
            subtitle="Blood pressure, weight, glucose and more"
            onPress={then(onLogReading)}
          />
          <ListRow
            icon="flask-outline"
            title="Lab report"
            subtitle="A PDF or photo, to have it explained"
            onPress={then(addLabReport)}
          />
          <ListRow
            icon="calendar-outline"
            title="Something else"
            subtitle="A visit, habit, exercise or planned measurement"
            onPress={then(() => router.push('/item/edit?type=doctor_visit'))}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
