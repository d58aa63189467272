import type { Picture, Review, RowSource } from '@steadwell/domain/labs';
import { useQueries, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Column, corners, ErrorState, IconButton, Row, Text, themedStyles } from '@/components';
import { describeError } from '@/core/errors';

import { pageQuery } from '../useReview';

const MAX_ZOOM = 4;
const MARK_PADDING = 4;
/** How much of the page stays in view above a marked row. */
const LEAD_IN = 160;

/** A page of the original, and perhaps a row on it. */
export type PagePlace = Pick<RowSource, 'page'> & Partial<RowSource>;

interface PagePictureProps extends Pick<PagePlace, 'box'> {
  readonly picture: Picture;
  readonly width: number;
}

function PagePicture({ picture, width, box }: PagePictureProps): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [drawnHeight, setDrawnHeight] = useState(0);
  const height = (width * picture.height) / picture.width;

  useEffect(() => {
    scroller.current?.scrollTo({ y: Math.max(0, (box?.y ?? 0) * drawnHeight - LEAD_IN), animated: false });
  }, [box, drawnHeight]);

  const mark = box && {
    left: box.x * width - MARK_PADDING,
    top: box.y * height - MARK_PADDING,
    width: box.width * width + 2 * MARK_PADDING,
    height: box.height * height + 2 * MARK_PADDING,
  };
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      nestedScrollEnabled
      onContentSizeChange={(_, drawn) => setDrawnHeight(drawn)}
    >
      <ScrollView horizontal tabIndex={0}>
        <Image
          source={picture.uri}
          accessibilityLabel="A page of the original"
          cachePolicy="none"
          style={{ width, height }}
        />
        {mark && <View style={[styles.mark, mark]} />}
      </ScrollView>
    </ScrollView>
  );
}

interface PagePaneProps {
  readonly review: Review;
  readonly place: PagePlace;
  readonly onTurn: (place: PagePlace) => void;
}

export function PagePane({
  review: { id, pageCount },
  place: { page, box },
  onTurn,
}: PagePaneProps): ReactElement {
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  const [width, setWidth] = useState(0);
  const { data, error, refetch } = useQuery(pageQuery(id, page));
  // The rows that lead the table jump between pages, so the pages around this one are kept at hand.
  const around = [page + 1, page - 1, page + 2, page - 2].filter((near) => near >= 1 && near <= pageCount);
  useQueries({ queries: around.map((near) => ({ ...pageQuery(id, near), enabled: data !== undefined })) });
  return (
    <Column grow gap="sm" role="region" aria-label="Original">
      <Row gap="xs">
        <IconButton
          repeats
          icon="chevron-back"
          label="Previous page"
          disabled={page <= 1}
          onPress={() => onTurn({ page: page - 1 })}
        />
        <IconButton
          repeats
          icon="chevron-forward"
          label="Next page"
          disabled={page >= pageCount}
          onPress={() => onTurn({ page: page + 1 })}
        />
        <Text variant="label" align="center" style={styles.pageNumber}>{`Page ${page} of ${pageCount}`}</Text>
        <IconButton
          repeats
          icon="remove"
          label="Zoom out"
          disabled={zoom <= 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          repeats
          icon="add"
          label="Zoom in"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Row>
      <View style={styles.desk} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {data && <PagePicture picture={data} width={width * zoom} box={box} />}
        {error && <ErrorState message={describeError(error)} onRetry={() => refetch()} />}
        {!data && !error && (
          <Text aria-busy variant="caption" align="center">
            Loading the page…
          </Text>
        )}
      </View>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pageNumber: { flex: 1 },
  desk: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.card,
    backgroundColor: colors.track,
  },
  // Paper is white in both themes.
  mark: {
    position: 'absolute',
    borderRadius: MARK_PADDING,
    borderWidth: 2,
    borderColor: colors.heroStart,
    backgroundColor: 'rgba(255, 214, 0, 0.16)',
  },
}));
