import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/constants/icons';
import { palette, radii, spacing, type Tone, tones } from '@/constants/theme';
import type { Scan } from '@/hooks/useScan';

interface AttachmentSummary {
  title: string;
  status: string;
  icon: IconName;
  tone: Tone;
}

/** One row, so that the fields that were read fit on the first screen. */
export function AttachmentCard({ scan }: { scan: Scan }): ReactElement {
  if (scan.isReading) {
    return (
      <View style={styles.card}>
        <ActivityIndicator color={palette.gold} />
        <Text role="alert" variant="bodyStrong" style={styles.text}>
          Reading document
        </Text>
        <Button isCompact variant="secondary" label="Skip" onPress={scan.stopReading} />
      </View>
    );
  }
  const { title, status, icon, tone } = summarizeAttachment(scan);
  return (
    <View style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View accessible style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color={tones[tone].color}>
          {status}
        </Text>
      </View>
      <Button isCompact variant="secondary" label="Add page" onPress={() => scan.addPages()} />
    </View>
  );
}

function summarizeAttachment({ pages, documentType }: Scan): AttachmentSummary {
  if (pages.length === 0) {
    return { title: 'Document', status: 'Not attached', icon: 'description', tone: 'neutral' };
  }
  const title = documentType === 'bol' ? 'BOL' : 'Rate con';
  if (pages.some(({ failure }) => failure?.kind === 'refused')) {
    return { title, status: "Can't be stored", icon: 'description', tone: 'error' };
  }
  const status = pages.length > 1 ? `${pages.length} pages attached` : 'Attached';
  return { title, status, icon: 'check-circle', tone: 'success' };
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  text: { flexGrow: 1, flexBasis: 112 },
});
