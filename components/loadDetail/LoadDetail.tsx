import { BrokerDetailsCard } from './BrokerDetailsCard';
import { getLoadLabel, type Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { TruckProgress } from '@/components/loads/TruckProgress';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { DetentionCard } from '@/components/detention/DetentionCard';
import { DocumentsCard } from '@/components/documents/DocumentsCard';
import { LoadBillingAction } from '@/components/invoices/LoadBillingAction';
import { LoadBillingCard } from '@/components/invoices/LoadBillingCard';
import { LoadProgressStepper } from '@/components/loads/LoadProgressStepper';
import { StopTimeline } from '@/components/loads/StopTimeline';
import { StatusBanners } from '@/components/sync/StatusBanners';
import { type DispatchActions, useDispatchActions } from '@/hooks/useDispatchActions';
import { showErrorToast } from '@/lib/errorMessages';

import { DispatchSection } from './DispatchSection';
import { LoadSummaryCard } from './LoadSummaryCard';
import { StatusTimelineCard } from './StatusTimelineCard';
import { StopLocationNote } from './StopLocationNote';

interface LoadDetailProps {
  load: Load;
  onRefresh: () => Promise<unknown>;
}

export function LoadDetail({ load, onRefresh }: LoadDetailProps): ReactElement {
  const actions = useDispatchActions(load);
  const hasPod = load.documents.some(({ type }) => type === 'pod');
  const isAtStop = load.subStatus === 'at_pickup' || load.subStatus === 'at_delivery';
  return (
    <Screen
      header={
        <ScreenHeader title={`Load ${getLoadLabel(load)}`}>
          <IconButton
            icon="more-horiz"
            label="More actions"
            onPress={() => void actions.openMenu().catch(showErrorToast)}
          />
        </ScreenHeader>
      }
      footer={renderMainAction(load, actions)}
      onRefresh={onRefresh}
    >
      <StatusBanners />
      <LoadSummaryCard load={load} />
      {load.status === 'in_transit' && (
        <LoadProgressStepper load={load}>
          <TruckProgress load={load} />
        </LoadProgressStepper>
      )}
      <LoadBillingCard load={load} />
      {/* The POD is what a dispatcher checks before invoicing. */}
      {hasPod && <DocumentsCard load={load} />}
      <DispatchSection load={load} onRevokeLink={actions.confirmRevokeLink} />
      {isAtStop && <DetentionCard load={load} />}
      <StopTimeline
        load={load}
        renderStopFooter={(stopKind) => <StopLocationNote load={load} stopKind={stopKind} />}
      />
      <BrokerDetailsCard load={load} />
      {!isAtStop && <DetentionCard load={load} />}
      {!hasPod && <DocumentsCard load={load} />}
      <StatusTimelineCard load={load} />
    </Screen>
  );
}

/** A function and not a component, because Screen draws its footer for any element. */
function renderMainAction(load: Load, actions: DispatchActions): ReactElement | null {
  switch (load.status) {
    case 'new':
      return (
        <Button
          key="assign"
          icon="person-add"
          label="Assign driver"
          onPress={actions.assignDriver}
        />
      );
    case 'dispatched':
    case 'in_transit':
      return (
        <Button
          key="share"
          icon="share"
          label="Share tracking link"
          onPress={actions.shareTrackingLink}
        />
      );
    case 'delivered':
      return <LoadBillingAction load={load} />;
    case 'paid':
    case 'cancelled':
      return null;
  }
}
