import type { AccountDeletionPreview } from '@dockmile/domain/accountDeletion';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { Notice } from '@/components/core/Notice';
import { useSessionState } from '@/hooks/useSession';
import { formatCount } from '@/lib/formatCount';

import { UnsentWorkWarning } from './UnsentWorkWarning';

export function DeletionWarnings({
  willDeleteCompany,
  activeLoadCount,
  userIds,
}: AccountDeletionPreview): ReactElement {
  const { member, session } = useSessionState();
  return (
    <>
      {willDeleteCompany && (
        <Notice
          tone="error"
          icon="warning-amber"
          message={`You're the only dispatcher, so this also deletes ${session?.company?.name} for everyone. To keep the company, have another dispatcher join first.`}
        />
      )}
      {member && <UnsentWorkWarning />}
      {activeLoadCount > 0 && (
        <Notice
          tone="gold"
          icon="local-shipping"
          message={`You have ${formatCount(activeLoadCount, 'active load')}, which will ${willDeleteCompany ? 'be deleted' : 'go back to your dispatcher'}.`}
        />
      )}
      <ListSection title="What is deleted">
        <ListRow
          icon="person"
          tone="error"
          label="Your profile"
          description="Your name, email and phone number"
        />
        <ListRow
          icon="location-on"
          tone="error"
          label="Your location history"
          description="Every position your phone shared"
        />
        <ListRow
          icon="cloud-off"
          tone="error"
          label="Your unsent work"
          description="Any photos and updates that are only on this phone"
        />
        {willDeleteCompany && (
          <ListRow
            icon="business"
            tone="error"
            label="The whole company"
            description="All its people, loads, PODs and invoices, paid or not. Export your records from Revenue first."
          />
        )}
      </ListSection>
      {!willDeleteCompany && userIds.length > 0 && (
        <ListSection title="What stays">
          <ListRow
            icon="business"
            tone="neutral"
            label="Company records"
            description="A company you worked for keeps its loads, stop times, documents and invoices"
          />
        </ListSection>
      )}
    </>
  );
}
