import { type Company, getNextInvoiceNumber } from '@dockmile/domain/company';
import { formatCents } from '@dockmile/domain/money';
import { PLAN_NAMES } from '@dockmile/domain/plan';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { formatMinutes } from '@/lib/detention/detentionText';

export function CompanySection({ company }: { company: Company }): ReactElement {
  return (
    <ListSection title="Company">
      <ListRow
        icon="business"
        label="Company details"
        description="Name, address and time zone"
        onPress={() => router.push('/settings/company')}
      />
      <ListRow
        icon="workspace-premium"
        label={`${PLAN_NAMES[company.plan]} plan`}
        description="Upgrade or restore purchases"
        onPress={() => router.push('/settings/plan')}
      />
      <ListRow
        icon="receipt-long"
        tone="gold"
        label="Invoice defaults"
        description={`Net ${company.paymentTermsDays} · next is ${getNextInvoiceNumber(company)}`}
        onPress={() => router.push('/settings/invoices')}
      />
      <ListRow
        icon="timer"
        tone="gold"
        label="Detention"
        description={describeDetention(company)}
        onPress={() => router.push('/settings/detention')}
      />
      <ListRow
        icon="account-balance"
        tone="gold"
        label="Factoring"
        description={company.factoring?.factorName ?? 'Off'}
        onPress={() => router.push('/settings/factoring')}
      />
    </ListSection>
  );
}

function describeDetention({ detentionHourlyRateCents, detentionFreeMinutes }: Company): string {
  if (detentionHourlyRateCents === null) return 'Off until you set a rate';
  return `${formatCents(detentionHourlyRateCents)}/hr after ${formatMinutes(detentionFreeMinutes)}`;
}
