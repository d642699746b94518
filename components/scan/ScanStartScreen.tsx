import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Row';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { palette, spacing } from '@/constants/theme';
import type { Scan } from '@/hooks/useScan';
import { useConnectionStore } from '@/store/connectionStore';

import { DocumentIllustration } from './DocumentIllustration';

const SOURCES = [
  { source: 'camera', label: 'Take a photo', icon: 'photo-camera', variant: 'primary' },
  { source: 'photos', label: 'Choose from photos', icon: 'photo-library', variant: 'secondary' },
  { source: 'files', label: 'Choose a file', icon: 'picture-as-pdf', variant: 'secondary' },
] as const;

/** Offers the sources of a document, and then waits for its first reading. */
export function ScanStartScreen({ scan }: { scan: Scan }): ReactElement {
  const footer = scan.isReading ? (
    <Button label="Skip and type it in" variant="secondary" onPress={scan.stopReading} />
  ) : (
    SOURCES.map(({ source, ...buttonProps }) => (
      <Button key={source} {...buttonProps} onPress={() => scan.addPages(source)} />
    ))
  );
  return (
    <Screen hasGlow header={<ScreenHeader title="Scan" />} footer={footer}>
      <View style={styles.content}>
        <DocumentIllustration />
        {scan.isReading ? <ReadingProgress pages={scan.pages} /> : <ScanInstructions />}
      </View>
    </Screen>
  );
}

function ReadingProgress({ pages }: Pick<Scan, 'pages'>): ReactElement {
  const finishedCount = pages.filter((page) => page.result ?? page.failure).length;
  return (
    <>
      <Row>
        <ActivityIndicator color={palette.gold} />
        <Text role="alert" variant="section">
          Reading document
        </Text>
      </Row>
      <Text color="textSecondary" isCentered>
        {pages.length > 1
          ? `${finishedCount} of ${pages.length} pages done`
          : 'This can take up to 20 seconds.'}
      </Text>
    </>
  );
}

function ScanInstructions(): ReactElement {
  const isOffline = useConnectionStore((state) => state.isOffline);
  return (
    <>
      <Text role="heading" variant="section" isCentered>
        Scan a rate con or BOL
      </Text>
      <Text color={isOffline ? 'goldTint' : 'textSecondary'} isCentered>
        {isOffline
          ? 'Reading needs a connection. You can still attach it and type the load in.'
          : 'We fill in the load for you to check. A PDF reads best. For a photo, lay the page flat.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xxl },
});
