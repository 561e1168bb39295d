import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook, usePalette } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import type { GalleryPhoto } from '@/types/galleryPhoto';
import type { Action } from '@/types/ui';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const TILE_SIZE = 80;

function AddPhotoTile({ action }: { action: Action }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={action.label}
      aria-busy={action.isLoading}
      disabled={action.isLoading}
      onPress={action.onPress}
      style={[styles.tile, styles.addTile]}
    >
      {action.isLoading ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        <Icon name="camera-plus-outline" size={24} tone="accent" />
      )}
      <AppText variant="caption" tone="accent" style={styles.addLabel}>
        {action.label}
      </AppText>
    </Touchable>
  );
}

interface PhotoGalleryProps {
  photos: readonly GalleryPhoto[];
  /** Hidden while it is disabled. */
  addAction: Action;
}

/** A row of thumbnails, each of which opens the viewer. */
export function PhotoGallery({ photos, addAction }: PhotoGalleryProps): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();

  function openViewer(photo: GalleryPhoto): void {
    void dialogs.openDialog((close) => (
      <PhotoViewer photos={photos} initialPhoto={photo} onClose={() => close(null)} />
    ));
  }

  return (
    <Row style={styles.gallery}>
      {!addAction.isDisabled && <AddPhotoTile action={addAction} />}
      {photos.length === 0 ? (
        <AppText variant="secondary" style={styles.emptyText}>
          {addAction.isDisabled
            ? 'No photos.'
            : 'No photos yet. They stay on this device and can go in the report.'}
        </AppText>
      ) : (
        <FlatList
          horizontal
          data={photos}
          keyExtractor={(photo) => photo.id}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.thumbnails}
          renderItem={({ item: photo, index }) => (
            <Touchable
              aria-label={`Photo ${index + 1} of ${photos.length}`}
              onPress={() => openViewer(photo)}
              style={[styles.tile, styles.thumbnail]}
            >
              <PhotoImage isThumbnail uri={photo.uri} />
            </Touchable>
          )}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  gallery: { paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  thumbnails: { gap: SPACING.sm, paddingRight: SPACING.lg },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS.control,
  },
  thumbnail: { overflow: 'hidden', borderColor: palette.separator, backgroundColor: palette.tile },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginRight: SPACING.xs,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  addLabel: { textAlign: 'center' },
  emptyText: { flex: 1, paddingRight: SPACING.lg },
}));
