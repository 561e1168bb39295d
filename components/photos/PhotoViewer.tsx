import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { PaletteContext } from '@/components/ui/styling';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACING } from '@/constants/dimensions';
import { DARK_PALETTE } from '@/constants/palette';
import { usePhotoZoom } from '@/hooks/photos/usePhotoZoom';
import { formatFullDateTime } from '@/lib/format/dates';
import type { GalleryPhoto } from '@/types/galleryPhoto';

import { PhotoImage } from './PhotoImage';

const DELETE_QUESTION = 'Delete this photo? It cannot be restored.';

interface DeleteConfirmationProps {
  onCancel: () => void;
  onConfirm: () => void;
}

/** Inline, because a dialog would hide the photo that it asks about. */
function DeleteConfirmation({ onCancel, onConfirm }: DeleteConfirmationProps): ReactElement {
  return (
    <Column gap="md" align="center">
      <AppText role="alert" variant="bodyStrong">
        {DELETE_QUESTION}
      </AppText>
      <Row>
        <Button label="Keep photo" onPress={onCancel} />
        <Button label="Delete" variant="filled" tone="danger" onPress={onConfirm} />
      </Row>
    </Column>
  );
}

interface PhotoViewerProps {
  photos: readonly GalleryPhoto[];
  initialPhoto: GalleryPhoto;
  onClose: () => void;
}

/** Shown in the dialog layer, so that it covers a tablet's drawer too. */
export function PhotoViewer({ photos, initialPhoto, onClose }: PhotoViewerProps): ReactElement {
  const [photo, setPhoto] = useState(initialPhoto);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const photoIndex = photos.indexOf(photo);
  const title = `Photo ${photoIndex + 1} of ${photos.length}`;
  useAnnouncement(isConfirmingDelete ? DELETE_QUESTION : title);

  function changePhoto(indexOffset: number): void {
    setPhoto(photos[photoIndex + indexOffset] ?? photo);
    setIsConfirmingDelete(false);
  }

  const zoom = usePhotoZoom(changePhoto);

  function resetZoomAndChangePhoto(indexOffset: number): void {
    zoom.resetZoom();
    changePhoto(indexOffset);
  }

  function closeAndDelete(): void {
    onClose();
    photo.onDelete?.();
  }

  const deleteAction: HeaderAction = {
    label: 'Delete photo',
    icon: 'trash-can-outline',
    display: 'pinned',
    onPress: () => setIsConfirmingDelete(true),
  };
  const footer = isConfirmingDelete ? (
    <DeleteConfirmation onCancel={() => setIsConfirmingDelete(false)} onConfirm={closeAndDelete} />
  ) : (
    <Row gap="md" justify="center">
      <IconButton
        isLarge
        label="Previous photo"
        icon="chevron-left"
        isDisabled={photoIndex === 0}
        onPress={() => resetZoomAndChangePhoto(-1)}
      />
      <IconButton isLarge label="Zoom in or out" icon="magnify-expand" onPress={zoom.toggleZoom} />
      <IconButton
        isLarge
        label="Next photo"
        icon="chevron-right"
        isDisabled={photoIndex === photos.length - 1}
        onPress={() => resetZoomAndChangePhoto(1)}
      />
    </Row>
  );

  return (
    <SafeAreaView
      role="dialog"
      aria-modal
      aria-label="Photo viewer"
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.viewer]}
    >
      <StatusBar style="light" />
      <PaletteContext value={DARK_PALETTE}>
        <ScreenHeader
          title={title}
          summary={photo.takenAt ? formatFullDateTime(photo.takenAt) : 'Not saved yet'}
          leading={<IconButton label="Close" icon="close" onPress={onClose} />}
          actions={photo.onDelete ? [deleteAction] : []}
        />
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} onLayout={zoom.measureViewport} style={styles.viewport}>
            <Animated.View style={[StyleSheet.absoluteFill, zoom.imageStyle]}>
              <PhotoImage uri={photo.uri} />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={styles.footer}>{footer}</View>
      </PaletteContext>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: DARK_PALETTE.page },
  footer: { padding: SPACING.md },
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: DARK_PALETTE.inverse },
});
