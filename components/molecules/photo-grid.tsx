import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/atoms/button';
import { Icon } from '@/components/atoms/icon';
import { Row } from '@/components/atoms/layout';
import { Touchable } from '@/components/atoms/touchable';
import { RADII } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';

import { BottomSheet } from './bottom-sheet';

export interface PhotoGridProps {
  /** `uri` is null while the photo is loading or when it cannot be loaded. */
  photos: { id: string; uri: string | null }[];
  /** Offered on the enlarged photo. */
  onRemove?: (photoId: string) => void;
}

export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement | null {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const [enlargedIndex, setEnlargedIndex] = useState(-1);
  const enlargedPhoto = photos[enlargedIndex];
  const closeSheet = (): void => setEnlargedIndex(-1);
  if (photos.length === 0) return null;

  return (
    <Row style={styles.grid}>
      {photos.map(({ id, uri }, index) => (
        <Touchable
          key={id}
          aria-label={`Enlarge photo ${index + 1}`}
          onPress={() => setEnlargedIndex(index)}
          style={[styles.thumbnail, { backgroundColor: palette.surfaceInset }]}
        >
          {uri === null ? (
            <Icon name="image" color="textMuted" />
          ) : (
            <Image
              source={uri}
              cachePolicy="none"
              accessibilityLabel={`Photo ${index + 1}`}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Touchable>
      ))}
      {enlargedPhoto && (
        <BottomSheet
          title={`Photo ${enlargedIndex + 1} of ${photos.length}`}
          message={
            enlargedPhoto.uri === null
              ? 'This photo hasn’t loaded. It needs a connection.'
              : undefined
          }
          onClose={closeSheet}
        >
          {enlargedPhoto.uri !== null && (
            <Image
              source={enlargedPhoto.uri}
              cachePolicy="none"
              contentFit="contain"
              accessibilityLabel="Enlarged photo"
              style={{ height: height * 0.6 }}
            />
          )}
          {onRemove && (
            <Button
              label="Remove photo"
              variant="danger"
              onPress={() => {
                closeSheet();
                onRemove(enlargedPhoto.id);
              }}
            />
          )}
          <Button label="Close" variant="plain" onPress={closeSheet} />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  thumbnail: {
    width: 80,
    height: 80,
    alignItems: 'center',
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
});
