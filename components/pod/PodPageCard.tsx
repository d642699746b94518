import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { LocalFileButton } from '@/components/documents/LocalFileButton';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import { getDurableFileName } from '@/lib/documents/documentFiles';
import type { DurablePage } from '@/lib/sync/writeQueue';

interface PodPageCardProps {
  page: DurablePage;
  pageNumber: number;
  pageCount: number;
  onRetake: () => Promise<unknown>;
  onRemove: () => void;
}

export function PodPageCard({
  page,
  pageNumber,
  pageCount,
  onRetake,
  onRemove,
}: PodPageCardProps): ReactElement {
  const { files } = useServices();
  const uri = files.getDurableUri(getDurableFileName(page));
  return (
    <View style={styles.card}>
      <Row>
        <Text variant="bodyStrong" style={styles.title}>
          Page {pageNumber} of {pageCount}
        </Text>
        <Button
          isCompact
          label="Retake"
          accessibilityLabel={`Retake page ${pageNumber}`}
          variant="secondary"
          icon="refresh"
          onPress={onRetake}
        />
        <IconButton icon="delete-outline" label={`Remove page ${pageNumber}`} onPress={onRemove} />
      </Row>
      <LocalFileButton
        isUncropped
        file={{ uri, mime: page.mime }}
        label={`View page ${pageNumber}`}
        style={styles.preview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
  preview: { width: '100%', height: 300, borderRadius: radii.card },
});
