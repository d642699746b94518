import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { opacities } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import { showErrorToast } from '@/lib/errorMessages';
import type { LocalFile } from '@/services/picker';

import { FileThumbnail } from './FileThumbnail';

interface LocalFileButtonProps {
  file: LocalFile;
  /** Read by screen readers. */
  label: string;
  isUncropped?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens its file in the system's viewer, which zooms photos and PDFs. */
export function LocalFileButton({
  file: { uri, mime },
  label,
  ...thumbnailProps
}: LocalFileButtonProps): ReactElement {
  const { sharing } = useServices();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void sharing.previewFile(uri, mime).catch(showErrorToast)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <FileThumbnail uri={uri} mime={mime} {...thumbnailProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacities.pressed } });
