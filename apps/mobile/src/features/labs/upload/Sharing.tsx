import { conditionNames, type HealthProfile } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow, showFailure, SwitchRow, Text } from '@/components';
import { formatList } from '@/core/format';
import { editProfile, useHealthProfile } from '@/state/profile';

function missingFrom(profile: HealthProfile): string[] {
  const parts = { age: profile.birthDate, sex: profile.sex, conditions: conditionNames(profile).length > 0 };
  return Object.entries(parts).flatMap(([name, isGiven]) => (isGiven ? [] : name));
}

/** The answer is part of the profile, so it holds for later uploads and on every device. */
export function SharingSwitch(): ReactElement {
  const { sharesWithReviewer } = useHealthProfile();
  return (
    <SwitchRow
      label="Share my profile and medicines"
      hint="With your name and phone number, the doses you took and recent home readings. We remember your choice."
      value={sharesWithReviewer === true}
      onChange={(shares) => void editProfile({ sharesWithReviewer: shares }).catch(showFailure)}
    />
  );
}

/** On the first upload it offers the whole profile. After that only age and sex, on which many ranges depend. */
export function ProfileOffer({ isFirst }: { readonly isFirst: boolean }): ReactElement | null {
  const missing = missingFrom(useHealthProfile()).filter((part) => isFirst || part !== 'conditions');
  if (!isFirst && missing.length === 0) return null;
  return (
    <>
      <ListRow
        card
        icon="person-outline"
        title={missing.length > 0 ? `Add your ${formatList(missing)}` : 'Check your health profile'}
        subtitle="Optional. It helps the specialist judge your results."
        onPress={() => router.push('/profile/edit')}
      />
      {isFirst && <SharingSwitch />}
    </>
  );
}

export function WhoSeesWhat(): ReactElement {
  const { sharesWithReviewer } = useHealthProfile();
  const about = sharesWithReviewer ? 'your health profile, medicines and home readings' : 'your age and sex';
  return (
    <Text variant="caption">
      {`The specialist sees what you send here, your earlier lab values, and ${about}. They see nothing else in your records.`}
    </Text>
  );
}
