import { conditionNames } from '@steadwell/domain/records';
import { formatQuantity } from '@steadwell/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { dotted, formatDate } from '@/core/format';
import { useHealthProfile } from '@/state/profile';

import { SEX_LABELS } from './sexes';

const NOT_SET = 'Not set';

function edit(): void {
  router.push('/profile/edit');
}

export function DetailRows(): ReactElement {
  const profile = useHealthProfile();
  const { sex, birthDate, heightCm, allergies } = profile;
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
        value={heightCm ? formatQuantity('height', heightCm) : NOT_SET}
        onPress={edit}
      />
      <ListRow
        icon="medkit-outline"
        title="Conditions and more"
        subtitle={
          dotted(conditionNames(profile).join(', '), allergies && `Allergies: ${allergies}`) ||
          'Allergies, name and phone'
        }
        maxLines={2}
        onPress={edit}
      />
    </ListGroup>
  );
}
