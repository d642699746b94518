import type { BrokerSuggestion, Load } from '@dockmile/domain/load';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { listBrokers } from '@/apis/brokers';
import { listLoadsByReference } from '@/apis/loads';
import { listCachedBoardLoads } from '@/lib/board/boardQuery';
import { LOAD_DATA_KEY } from '@/lib/cache/queryKeys';
import { selectBrokerSuggestions } from '@/lib/loadForm/brokerSuggestions';
import { splitReferenceNumbers } from '@/lib/loadForm/formSchema';
import { mergePendingLoads } from '@/lib/sync/pendingLoads';

import { useDebouncedValue } from './useDebouncedValue';
import { useLoadFormContext } from './useLoadForm';
import { usePendingLoads } from './useLoads';
import { useMember } from './useSession';

/** Answers at once from the loads on the phone, and adds the server's brokers when they arrive. */
export function useBrokerSuggestions(typed: BrokerSuggestion): BrokerSuggestion[] {
  const { api } = useMember();
  const localLoads = useLocalLoads();
  const searchText = useDebouncedValue(typed.name.trim());
  const { data } = useQuery({
    queryKey: [LOAD_DATA_KEY, 'brokers', searchText],
    queryFn: () => listBrokers(api, searchText),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
  });
  const localBrokers = localLoads.map((load) => ({
    name: load.brokerName,
    email: load.brokerEmail,
  }));
  return selectBrokerSuggestions([...(data?.brokers ?? []), ...localBrokers], typed);
}

/** Finds a load other than `loadId` whose references include the form's load number. */
export function useDuplicateLoad(loadId: string): Load | undefined {
  const { api } = useMember();
  const { control } = useLoadFormContext();
  const [loadNumber = ''] = splitReferenceNumbers(useWatch({ control, name: 'referenceNumbers' }));
  const localLoads = useLocalLoads();
  const referenceNumber = useDebouncedValue(loadNumber.toLowerCase());
  const { data } = useQuery({
    queryKey: [LOAD_DATA_KEY, 'byReference', referenceNumber],
    queryFn: () => listLoadsByReference(api, referenceNumber),
    enabled: referenceNumber !== '',
  });
  return [...(data?.loads ?? []), ...localLoads].find(
    (load) =>
      load.id !== loadId &&
      load.referenceNumbers.some((reference) => reference.toLowerCase() === referenceNumber),
  );
}

/** The board's cached loads with queued writes applied. Makes no request. */
function useLocalLoads(): Load[] {
  const { queryClient } = useMember();
  return mergePendingLoads(listCachedBoardLoads(queryClient), usePendingLoads(), () => true);
}
