import type { DateRange, Revenue } from '@dockmile/domain/revenue';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getRevenue } from '@/apis/revenue';
import { LOAD_DATA_KEY } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';
import { getDeviceDate } from '@/lib/formatDates';
import { type RangeSelection, resolveSelection } from '@/lib/revenue/rangePresets';
import { listReceivableItems, type ReceivableItem } from '@/lib/revenue/receivableItems';

import type { QueryView } from './queryView';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

interface RevenueView {
  /** The company's date in the latest response, or the phone's date before the first one. */
  today: string;
  selection: RangeSelection;
  setSelection: (selection: RangeSelection) => void;
  range: DateRange;
  /** The figures of `range`. */
  summary: QueryView<Revenue>;
  /** Independent of `range`, so these stay on screen while another range loads. */
  receivables: QueryView<ReceivableItem[]>;
}

export function useRevenue(): RevenueView {
  const { api } = useMember();
  const pollingOptions = usePolling();
  const [selection, setSelection] = useState<RangeSelection>('this_month');
  const isThisMonth = selection === 'this_month';

  const monthQuery = useQuery({
    queryKey: [LOAD_DATA_KEY, 'revenue', 'thisMonth'],
    queryFn: () => getRevenue(api),
    ...PERSISTED_QUERY_OPTIONS,
    ...pollingOptions,
  });
  const monthRevenue = monthQuery.data;
  const today = monthRevenue?.today ?? getDeviceDate();
  const range = resolveSelection(selection, today);
  const rangeQuery = useQuery({
    queryKey: [LOAD_DATA_KEY, 'revenue', range],
    queryFn: () => getRevenue(api, range),
    enabled: !isThisMonth,
    ...pollingOptions,
  });
  const items = useMemo(() => monthRevenue && listReceivableItems(monthRevenue), [monthRevenue]);

  function refetchQueries(): Promise<unknown> {
    const queries = isThisMonth ? [monthQuery] : [monthQuery, rangeQuery];
    return Promise.all(queries.map((query) => query.refetch()));
  }

  return {
    today,
    selection,
    setSelection,
    range,
    summary: isThisMonth ? monthQuery : rangeQuery,
    receivables: { data: items, error: monthQuery.error, refetch: refetchQueries },
  };
}
