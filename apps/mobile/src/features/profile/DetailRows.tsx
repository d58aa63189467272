import type { Profile } from '@steadwell/domain/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { formatDate, formatNumber } from '@/core/format';

import { SEX_LABELS } from './sexes';

const NOT_SET = 'Not set';

function edit(): void {
  router.push('/profile/edit');
}

export function DetailRows({ profile }: { readonly profile: Profile }): ReactElement {
  const { sex, birthDate, heightCm } = profile;
  return (
    <ListGroup>
      <ListRow
        icon="male-female-outline"
        title="Sex"
        value={sex ? SEX_LABELS[sex] : NOT_SET}
        onPress={edit}
      />
      <ListRow
        icon="calendar-outline"
        title="Birth date"
        value={birthDate ? formatDate(birthDate) : NOT_SET}
        onPress={edit}
      />
      <ListRow
        icon="body-outline"
        title="Height"
        value={heightCm ? `${formatNumber(heightCm)} cm` : NOT_SET}
        onPress={edit}
      />
    </ListGroup>
  );
}
