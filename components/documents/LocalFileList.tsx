import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import type { LocalFile } from '@/services/picker';

import { LocalFileButton } from './LocalFileButton';

interface LocalFileListProps {
  files: readonly LocalFile[];
  onRemove?: (file: LocalFile) => void;
}

/** Picked files that are not saved yet. A tap opens one in the system's viewer. */
export function LocalFileList({ files, onRemove }: LocalFileListProps): ReactElement {
  return (
    <View style={styles.list}>
      {files.map((file, index) => (
        <View key={file.uri} style={!onRemove && styles.fixedTile}>
          <LocalFileButton file={file} label={`View page ${index + 1}`} style={styles.thumbnail} />
          <Row isSpread>
            <Text variant="caption" color="textSecondary">
              Page {index + 1}
            </Text>
            {onRemove && (
              <IconButton
                isPlain
                icon="close"
                color="textMuted"
                label={`Remove page ${index + 1}`}
                onPress={() => onRemove(file)}
              />
            )}
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fixedTile: { gap: spacing.sm },
  thumbnail: { width: 96, height: 120 },
});
