import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Row } from '@/components';

/** For results that don't come as a report. */
export function OtherWaysIn(): ReactElement {
  return (
    <Row wrap justify="center">
      <Button compact variant="plain" label="Type a result" onPress={() => router.push('/values/edit')} />
      <Button compact variant="plain" label="Import values" onPress={() => router.push('/values/import')} />
    </Row>
  );
}
