import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import { Badge, space, themedStyles } from '@/components';

import type { FileViewProps } from './viewProps';

const MAX_ZOOM = 5;

export function PdfView({ uri, onUnreadable }: FileViewProps): ReactElement {
  const styles = useStyles();
  const [place, setPlace] = useState({ page: 1, pageCount: 1 });
  return (
    <>
      <Pdf
        source={{ uri }}
        // The library's default accepts any certificate.
        trustAllCerts={false}
        fitPolicy={0}
        maxScale={MAX_ZOOM}
        onPageChanged={(page, pageCount) => setPlace({ page, pageCount })}
        onError={onUnreadable}
        style={styles.pages}
      />
      {place.pageCount > 1 && (
        <View style={styles.place}>
          <Badge label={`Page ${place.page} of ${place.pageCount}`} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pages: { flex: 1, backgroundColor: colors.track },
  place: { position: 'absolute', top: space.sm, left: space.sm, pointerEvents: 'none' },
}));
