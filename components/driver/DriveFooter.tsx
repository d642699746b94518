import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Row';
import { useDriveActions } from '@/hooks/useDriveActions';
import { listManualSteps } from '@/lib/tracking/manualSteps';

import { NextActionButton } from './NextActionButton';

/** The actions on a dispatched or in-transit load. POD Capture is reachable at every sub-status. */
export function DriveFooter({ load }: { load: Load }): ReactElement {
  const actions = useDriveActions(load);
  const [nextStep] = listManualSteps(load);
  if (load.status === 'dispatched' || !nextStep || nextStep.value === 'delivered') {
    return <NextActionButton load={load} />;
  }

  if (!actions.needsManualStatus) {
    return (
      <>
        <NextActionButton load={load} />
        <Button
          isCompact
          label="Status not updating?"
          variant="text"
          onPress={actions.chooseSubStatus}
        />
      </>
    );
  }

  return (
    <>
      <Button
        label={nextStep.label}
        icon={nextStep.icon}
        onPress={() => actions.confirmStep(nextStep)}
      />
      <Row>
        <Button
          isCompact
          label="Navigate"
          variant="secondary"
          onPress={actions.navigateToNextStop}
          style={styles.secondaryButton}
        />
        <Button
          isCompact
          label="Mark delivered"
          variant="secondary"
          onPress={() => actions.markSubStatus('delivered')}
          style={styles.secondaryButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ secondaryButton: { flex: 1 } });
