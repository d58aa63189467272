import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components';

import { useDesk } from '../desk/deskContext';
import { PagePane } from './PagePane';

const SHARE_OF_HEIGHT = 0.72;

/** The original, where there is no room for it beside the rows. */
export function PageSheet(): ReactElement | null {
  const { review, place, showPlace } = useDesk();
  const { height } = useWindowDimensions();
  if (place === null) return null;
  return (
    <Sheet visible title="Original" onClose={() => showPlace(null)}>
      <View style={{ height: height * SHARE_OF_HEIGHT }}>
        <PagePane review={review} place={place} onTurn={showPlace} />
      </View>
    </Sheet>
  );
}
