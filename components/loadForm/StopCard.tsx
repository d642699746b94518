import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import type { Stop, StopKind } from '@dockmile/domain/stop';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import { useStopLocation } from '@/hooks/useStopLocation';
import { describeTimeZone } from '@/lib/loadForm/locationSource';

import { AppointmentField } from './AppointmentField';
import { LoadTextField } from './LoadTextField';
import { PinWarning } from './PinWarning';
import { StopLocationPanel } from './StopLocationPanel';

interface StopCardProps {
  stopKind: StopKind;
  savedStop?: Stop;
}

const MIN_TIME_FIELD_WIDTH = 130;

export function StopCard({ stopKind, savedStop }: StopCardProps): ReactElement {
  const { control } = useLoadFormContext();
  const [pickupDate, startTime, endTime] = useWatch({
    control,
    name: ['pickup.localDate', `${stopKind}.localStartTime`, `${stopKind}.localEndTime`],
  });
  const location = useStopLocation(stopKind);
  const { fontScale } = useWindowDimensions();
  const timeFieldStyle = [styles.time, { flexBasis: MIN_TIME_FIELD_WIDTH * fontScale }];
  const stopLabel = STOP_KIND_LABELS[stopKind];
  const endsNextDay = endTime !== '' && endTime < startTime;

  return (
    <Card title={stopLabel}>
      <LoadTextField
        name={`${stopKind}.facilityName`}
        label="Facility"
        aria-label={`${stopLabel} facility`}
        placeholder="Optional"
        autoCapitalize="words"
      />
      <LoadTextField
        multiline
        name={`${stopKind}.address`}
        label="Address"
        aria-label={`${stopLabel} address`}
        placeholder="Street, city, state and ZIP"
        autoCapitalize="words"
        submitBehavior="blurAndSubmit"
      />
      {location.hasAddress && (
        <>
          <PinWarning location={location} />
          <StopLocationPanel location={location} stopKind={stopKind} savedStop={savedStop} />
        </>
      )}
      <AppointmentField
        name={`${stopKind}.localDate`}
        mode="date"
        label="Date"
        accessibilityLabel={`${stopLabel} date`}
        suggestedValue={pickupDate}
      />
      <View style={styles.window}>
        <View style={timeFieldStyle}>
          <AppointmentField
            name={`${stopKind}.localStartTime`}
            mode="time"
            label="From"
            accessibilityLabel={`${stopLabel} from`}
          />
        </View>
        <View style={timeFieldStyle}>
          <AppointmentField
            name={`${stopKind}.localEndTime`}
            mode="time"
            label="Until"
            accessibilityLabel={`${stopLabel} until`}
            suggestedValue={startTime}
          />
        </View>
      </View>
      <Text variant="small" color="textMuted">
        {describeTimeZone(location.pin, location.preview)}
        {endsNextDay && ' This window ends the next day.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  window: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  time: { flexGrow: 1, flexShrink: 1 },
});
