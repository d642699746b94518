import type { Detention, DetentionExclusion } from '@dockmile/domain/detention';
import type { Load } from '@dockmile/domain/load';
import { formatCents } from '@dockmile/domain/money';
import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import type { StopKind } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Disclosure } from '@/components/core/Disclosure';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { EXCLUSION_MESSAGES, formatClockStatus } from '@/lib/detention/detentionText';

import { DetentionClock } from './DetentionClock';

interface StopDetentionProps {
  load: Load;
  stopKind: StopKind;
  detention: Detention | null;
  exclusion: DetentionExclusion | null;
  now: string;
}

/** One stop of the Detention card. A stop that has nothing to bill or confirm takes two lines. */
export function StopDetention({
  load,
  stopKind,
  detention,
  exclusion,
  now,
}: StopDetentionProps): ReactElement | null {
  if (!detention)
    return exclusion && <StopNote stopKind={stopKind} text={EXCLUSION_MESSAGES[exclusion]} />;

  const { departure, startedAt, billableMinutes, needsConfirmation, amountCents } = detention;
  const statusText = formatClockStatus(detention);
  const clock = <DetentionClock load={load} detention={detention} now={now} />;
  if (departure && billableMinutes === 0 && !needsConfirmation) {
    return (
      <Disclosure summary={<StopNote stopKind={stopKind} text={statusText} />}>{clock}</Disclosure>
    );
  }

  return (
    <>
      <Row isSpread canWrap>
        <Text variant="smallStrong" color="textSecondary">
          {STOP_KIND_LABELS[stopKind]}
        </Text>
        {!departure && startedAt <= now && (
          <Badge label="Clock running" tone="success" icon="timer" />
        )}
      </Row>
      <Row isSpread canWrap>
        <Text variant="section">{statusText}</Text>
        {amountCents !== null && amountCents > 0 && (
          <Text variant="section" color="gold" isTabular>
            {formatCents(amountCents)}
          </Text>
        )}
      </Row>
      {clock}
    </>
  );
}

function StopNote({ stopKind, text }: { stopKind: StopKind; text: string }): ReactElement {
  return (
    <View>
      <Text variant="smallStrong" color="textSecondary">
        {STOP_KIND_LABELS[stopKind]}
      </Text>
      <Text variant="small" color="textMuted">
        {text}
      </Text>
    </View>
  );
}
