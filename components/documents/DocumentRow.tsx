import type { CreateDocumentInput, LoadDocument } from '@dockmile/domain/document';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { IconButton } from '@/components/core/IconButton';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { opacities, palette, spacing } from '@/constants/theme';
import { useDocumentFile } from '@/hooks/useDocumentFile';
import { getDocumentLabel } from '@/lib/documents/documentLabels';

import { FileThumbnail } from './FileThumbnail';

const BADGE_BY_UPLOAD_STATUS = {
  uploaded: { label: 'uploaded', tone: 'success', icon: 'cloud-done' },
  pending: { label: 'pending upload', tone: 'gold', icon: 'cloud-upload' },
  refused: { label: 'Not sent', tone: 'error', icon: 'error-outline' },
} as const;

interface DocumentRowProps {
  document: LoadDocument | CreateDocumentInput;
  uploadStatus: keyof typeof BADGE_BY_UPLOAD_STATUS;
  caption: string;
  onRemove?: () => void;
}

export function DocumentRow({
  document,
  uploadStatus,
  caption,
  onRemove,
}: DocumentRowProps): ReactElement {
  const { uri, isOpening, openFile } = useDocumentFile(document, uploadStatus === 'uploaded');
  const label = getDocumentLabel(document);
  const badge = BADGE_BY_UPLOAD_STATUS[uploadStatus];
  return (
    <Row>
      <Pressable
        role="button"
        aria-label={`View ${label}, ${badge.label}`}
        accessibilityHint={caption}
        disabled={!openFile || isOpening}
        onPress={openFile}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <FileThumbnail uri={uri} mime={document.mime} />
        <View style={styles.details}>
          <View>
            <Text variant="smallStrong">{label}</Text>
            <Text variant="small" color="textMuted">
              {caption}
            </Text>
          </View>
          <Badge {...badge} />
        </View>
        {isOpening && <ActivityIndicator color={palette.actionTint} />}
      </Pressable>
      {onRemove && (
        <IconButton
          isPlain
          icon="delete-outline"
          color="textMuted"
          label={`Remove ${label}`}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  pressed: { opacity: opacities.pressed },
});
