import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { Notice } from '@/components/core/Notice';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { DetentionCard } from '@/components/detention/DetentionCard';
import { DocumentsCard } from '@/components/documents/DocumentsCard';
import { LoadProgressStepper } from '@/components/loads/LoadProgressStepper';
import { StatusBanners } from '@/components/sync/StatusBanners';
import { useMember } from '@/hooks/useSession';

import { ArrivalQuestions } from './ArrivalQuestions';
import { DriveFooter } from './DriveFooter';
import { DriverStopsCard } from './DriverStopsCard';
import { LoadFactsCard } from './LoadFactsCard';
import { LocationAccessNotice } from './LocationAccessNotice';

interface DriveScreenProps {
  load: Load;
  onRefresh: () => Promise<unknown>;
}

export function DriveScreen({ load, onRefresh }: DriveScreenProps): ReactElement {
  const { user } = useMember();
  // An admin can still read a load after it is given to another driver.
  const isOwnLoad = load.driverId === user.id;
  const isDriving = isOwnLoad && load.status === 'in_transit';
  const canAccept = isOwnLoad && load.status === 'dispatched';
  const isDelivered = load.deliveredAt !== null;
  const isAtStop = load.subStatus === 'at_pickup' || load.subStatus === 'at_delivery';
  const isCancelled = load.status === 'cancelled';
  const header = (
    <ScreenHeader title={`Load ${getLoadLabel(load)}`} subtitle={load.brokerName}>
      {user.role === 'admin' && (
        <IconButton
          icon="assignment"
          label="Manage load"
          onPress={() => router.navigate(`/loads/${load.id}`)}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen
      // Remounting scrolls to the top, where the delivery and its POD are shown.
      key={String(isDelivered)}
      header={header}
      footer={(isDriving || canAccept) && <DriveFooter load={load} />}
      onRefresh={onRefresh}
    >
      <StatusBanners />
      {!isOwnLoad && <Notice tone="neutral" message="This load isn't assigned to you." />}
      {isDriving && <LocationAccessNotice />}
      <ArrivalQuestions load={load} />
      {isCancelled && <Notice tone="error" icon="block" message="This load was cancelled." />}
      {!isCancelled && load.acceptedAt !== null && <LoadProgressStepper load={load} />}
      {/* After the delivery, the POD's upload status is what the driver checks. */}
      {isDelivered && <DocumentsCard load={load} />}
      {isAtStop && <DetentionCard load={load} />}
      <DriverStopsCard load={load} />
      <LoadFactsCard load={load} />
      {!isAtStop && <DetentionCard load={load} />}
      {!isDelivered && <DocumentsCard load={load} />}
    </Screen>
  );
}
