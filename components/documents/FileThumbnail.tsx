import type { DocumentMimeType } from '@dockmile/domain/document';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { palette, radii, spacing } from '@/constants/theme';

interface FileThumbnailProps {
  /** Null while the file is not on this phone. */
  uri: string | null;
  mime: DocumentMimeType;
  /** Shows the whole image instead of filling the frame. */
  isUncropped?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FileThumbnail({ uri, mime, isUncropped, style }: FileThumbnailProps): ReactElement {
  const isPdf = mime === 'application/pdf';
  return (
    <View style={[styles.frame, style]}>
      {uri && !isPdf ? (
        <Image
          testID="thumbnail-image"
          source={{ uri }}
          contentFit={isUncropped ? 'contain' : 'cover'}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isPdf ? 'picture-as-pdf' : 'image'} size={28} color="actionTint" />
      )}
      {isPdf && isUncropped && (
        <Text variant="small" color="textSecondary">
          Tap to open the PDF
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 52,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.raised,
  },
});
