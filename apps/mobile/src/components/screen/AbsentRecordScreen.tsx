import type { ReactElement } from 'react';

import { EmptyState } from '../EmptyState';
import { SkeletonList } from '../Skeleton';
import type { FrameProps } from './frame';
import { Screen } from './Screen';

interface AbsentRecordScreenProps extends Pick<FrameProps, 'title' | 'kind' | 'backTo'> {
  readonly isLoading: boolean;
}

/** Stands in for a screen whose record is still loading, or is gone. `title` names the kind of record. */
export function AbsentRecordScreen({ isLoading, ...frame }: AbsentRecordScreenProps): ReactElement {
  return (
    <Screen {...frame}>
      {isLoading ? (
        <SkeletonList rows={2} />
      ) : (
        <EmptyState
          icon="search-outline"
          title={`This ${frame.title.toLowerCase()} isn’t here`}
          message="It may have been deleted, here or on another device."
        />
      )}
    </Screen>
  );
}
