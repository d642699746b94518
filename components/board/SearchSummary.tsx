import { LOAD_STATUSES, type LoadStatus } from '@dockmile/domain/status';
import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import type { LoadBoard } from '@/hooks/useLoadBoard';

interface SearchSummaryProps {
  board: Pick<LoadBoard, 'countsByStatus' | 'isOfflineSearch'>;
  openStatus: LoadStatus;
  onSelectStatus: (status: LoadStatus) => void;
}

/** Links to the other tabs with matches, since most tabs are scrolled out of view. */
export function SearchSummary({
  board: { countsByStatus, isOfflineSearch },
  openStatus,
  onSelectStatus,
}: SearchSummaryProps): ReactElement | null {
  if (!countsByStatus) return null;
  const otherStatuses = LOAD_STATUSES.filter(
    (status) => status !== openStatus && countsByStatus[status] > 0,
  );
  if (otherStatuses.length === 0 && !isOfflineSearch) return null;

  return (
    <View style={styles.summary}>
      {isOfflineSearch && (
        <Text variant="small" color="textMuted">
          Searching only the loads on this phone.
        </Text>
      )}
      {otherStatuses.length > 0 && (
        <Row canWrap>
          <Text variant="small" color="textSecondary">
            {countsByStatus[openStatus] > 0 ? 'Also in' : 'Found in'}
          </Text>
          {otherStatuses.map((status) => (
            <Button
              key={status}
              isCompact
              variant="secondary"
              label={`${STATUS_LABELS[status]} (${countsByStatus[status]})`}
              onPress={() => onSelectStatus(status)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, paddingBottom: spacing.md } });
