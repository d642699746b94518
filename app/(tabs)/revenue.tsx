import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { IconButton } from '@/components/core/IconButton';
import { QueryList } from '@/components/core/QueryList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { CustomRangeSheet } from '@/components/revenue/CustomRangeSheet';
import { RangeTabs } from '@/components/revenue/RangeTabs';
import { ReceivableListItem } from '@/components/revenue/ReceivableListItem';
import { RevenueSummary } from '@/components/revenue/RevenueSummary';
import { useRevenue } from '@/hooks/useRevenue';

export default function RevenueRoute(): ReactElement {
  const { today, selection, setSelection, range, summary, receivables } = useRevenue();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <TabScreen
      title="Revenue"
      actions={<IconButton icon="date-range" label="Choose dates" onPress={openSheet} />}
      toolbar={
        <RangeTabs
          today={today}
          selection={selection}
          onSelectPreset={setSelection}
          onEditCustomRange={openSheet}
        />
      }
    >
      <QueryList
        // Remounting scrolls back to the totals of the new range.
        key={JSON.stringify(selection)}
        query={receivables}
        header={receivables.data && <RevenueSummary query={summary} />}
        renderItem={(item) => <ReceivableListItem item={item} />}
        emptyState={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="Nothing overdue"
            message="Overdue invoices and delivered loads that need an invoice show up here."
          />
        }
      />
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={range}
          onApply={setSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
