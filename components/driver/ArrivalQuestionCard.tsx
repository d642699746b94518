import { type ArrivalQuestion, listConfirmedChanges } from '@dockmile/domain/arrivalQuestion';
import type { Load } from '@dockmile/domain/load';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { spacing, tones } from '@/constants/theme';
import { useMember } from '@/hooks/useSession';
import { useSaveChanges } from '@/hooks/useWriteQueue';
import type { Write } from '@/lib/sync/queueItem';
import { formatQuestionTitle } from '@/lib/tracking/questionNotification';

interface ArrivalQuestionCardProps {
  load: Load;
  question: ArrivalQuestion;
}

export function ArrivalQuestionCard({ load, question }: ArrivalQuestionCardProps): ReactElement {
  const { tracker } = useMember();
  const saveChanges = useSaveChanges();
  const stop = load[question.stopKind];
  const writes = listConfirmedChanges(question).map((input): Write => ({
    type: 'set_sub_status',
    input,
  }));
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text role="heading" variant="section" color="goldTint">
          {formatQuestionTitle(question)}
        </Text>
        <Text variant="small" color="textSecondary">
          You stopped {formatStopTime(question.arrival.recordedAt, stop)}. Answer Yes if that was at{' '}
          {stop.facilityName ?? stop.address}.
        </Text>
      </View>
      <Row>
        <Button
          label="No"
          variant="secondary"
          onPress={() => tracker.dismissQuestion(load.id, question.stopKind)}
          style={styles.button}
        />
        <Button label="Yes" onPress={() => saveChanges(load, ...writes)} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tones.gold.fill, borderColor: tones.gold.border },
  text: { gap: spacing.xs },
  button: { flex: 1 },
});
