import { type Plan, PLAN_NAMES } from '@dockmile/domain/plan';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ListSection } from '@/components/core/ListSection';
import { Notice } from '@/components/core/Notice';
import { Screen } from '@/components/core/Screen';
import { Text } from '@/components/core/Text';
import { ConnectionNotice } from '@/components/settings/ConnectionNotice';
import { type PlanOverview, usePurchasePlan, useRestorePurchases } from '@/hooks/useBilling';
import { findSelectedOffer, getPurchaseLabel } from '@/lib/settings/planOffers';
import { showToast } from '@/store/toastStore';

import { PlanOption } from './PlanOption';
import { PurchaseNotice } from './PurchaseNotice';
import { SeatMeter } from './SeatMeter';

interface PlanChooserProps extends PlanOverview {
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function PlanChooser({
  offers,
  entitlement,
  header,
  onRefresh,
}: PlanChooserProps): ReactElement {
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const purchase = usePurchasePlan();
  const { mutateAsync: restorePurchases } = useRestorePurchases();
  const selectedOffer = findSelectedOffer(offers, entitlement, chosenPlan);

  function selectPlan(plan: Plan): void {
    if (purchase.isPending) return;
    purchase.reset();
    setChosenPlan(plan);
  }

  function purchasePlan(plan: Plan): void {
    // Without a choice, the next larger plan would be selected as soon as this one is active.
    setChosenPlan(plan);
    purchase.mutate(plan, {
      onSuccess: (outcome) => {
        if (outcome === 'pending') setChosenPlan(null);
      },
    });
  }

  async function handleRestore(): Promise<void> {
    const { plan } = await restorePurchases();
    showToast(`You're on the ${PLAN_NAMES[plan]} plan.`, 'success');
  }

  const footer = (selectedOffer !== undefined || !purchase.isIdle) && (
    <>
      <PurchaseNotice purchase={purchase} />
      {selectedOffer?.isRequestOnly && (
        <Text variant="small" color="textMuted" isCentered>
          Nothing is charged now. We will email you about price and payment.
        </Text>
      )}
      {selectedOffer && (
        <Button
          label={getPurchaseLabel(selectedOffer, entitlement)}
          isBusy={purchase.isPending}
          onPress={() => purchasePlan(selectedOffer.plan)}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={onRefresh}>
      <ConnectionNotice />
      <Card>
        <SeatMeter plan={entitlement.plan} seats={entitlement.seats} />
      </Card>
      {entitlement.pendingPlan && (
        <Notice
          tone="gold"
          icon="hourglass-top"
          message={`${PLAN_NAMES[entitlement.pendingPlan]} is requested. We will email you to arrange payment, and you stay on ${PLAN_NAMES[entitlement.plan]} until then.`}
        />
      )}
      <ListSection title="Plans">
        {offers.map(({ plan }) => (
          <PlanOption
            key={plan}
            plan={plan}
            entitlement={entitlement}
            isSelected={plan === selectedOffer?.plan}
            onSelect={() => selectPlan(plan)}
          />
        ))}
      </ListSection>
      <Text variant="small" color="textMuted">
        Every plan has every feature. Each person who drives uses a seat, and so does each open
        driver invite.
      </Text>
      <Button variant="text" label="Restore purchases" onPress={handleRestore} />
    </Screen>
  );
}
