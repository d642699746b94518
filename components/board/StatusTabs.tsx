import { LOAD_STATUSES, type LoadStatus } from '@dockmile/domain/status';
import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import type { ReactElement } from 'react';

import { ChipTabs } from '@/components/core/ChipTabs';
import type { StatusCounts } from '@/lib/board/boardQuery';

interface StatusTabsProps {
  status: LoadStatus;
  countsByStatus: StatusCounts | undefined;
  onSelect: (status: LoadStatus) => void;
}

export function StatusTabs({ status, countsByStatus, onSelect }: StatusTabsProps): ReactElement {
  const tabs = LOAD_STATUSES.map((value) => ({
    value,
    label: STATUS_LABELS[value],
    count: countsByStatus?.[value],
  }));
  return <ChipTabs tabs={tabs} selectedValue={status} onSelect={onSelect} />;
}
