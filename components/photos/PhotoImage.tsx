import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';

interface PhotoImageProps {
  uri: string | null;
  isThumbnail?: boolean;
}

/** Fills its parent with a photo, or with a placeholder if the file is missing or unreadable. */
export function PhotoImage({ uri, isThumbnail = false }: PhotoImageProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === null || uri === failedUri) {
    return (
      <Column isFlexible gap="xs" align="center" justify="center">
        <Icon name="image-off-outline" size={isThumbnail ? 24 : 48} tone="secondaryText" />
        <AppText variant={isThumbnail ? 'caption' : 'body'} tone="secondaryText">
          {isThumbnail ? 'Missing' : 'This photo is missing or damaged.'}
        </AppText>
      </Column>
    );
  }
  return (
    <Image
      source={{ uri }}
      contentFit={isThumbnail ? 'cover' : 'contain'}
      allowDownscaling={isThumbnail}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      draggable={false}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
