import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import { type PickerRequest, usePickFiles } from '@/hooks/usePickFiles';
import type { ReceiptControl } from '@/hooks/useReceiptForm';
import { showToast } from '@/store/toastStore';

import { LocalFileButton } from './LocalFileButton';

export function ReceiptPhotoField({ control }: { control: ReceiptControl }): ReactElement {
  const pickFiles = usePickFiles();
  const {
    field: { value: file, onChange },
    fieldState: { error },
  } = useController({ control, name: 'file' });

  async function pickPhoto(source: PickerRequest): Promise<void> {
    const [firstFile, ...otherFiles] = await pickFiles(source);
    if (firstFile) onChange(firstFile);
    if (otherFiles.length > 0) showToast('A receipt takes one photo, so only the first was added.');
  }

  return (
    <Card title="Receipt photo">
      <View style={styles.row}>
        {file && <LocalFileButton file={file} label="View receipt" style={styles.thumbnail} />}
        <View style={styles.buttons}>
          <Button
            isCompact
            label={file ? 'Retake' : 'Take a photo'}
            variant="secondary"
            icon="photo-camera"
            onPress={() => pickPhoto('camera')}
          />
          <Button
            isCompact
            label={file ? 'Choose another' : 'Choose a photo or file'}
            variant="text"
            onPress={() => pickPhoto('stored')}
          />
        </View>
      </View>
      {error && (
        <Text role="alert" variant="small" color="error">
          {error.message}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: 76, height: 96 },
  buttons: { flex: 1, gap: spacing.xs },
});
