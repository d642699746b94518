import type { BrokerSuggestion } from '@dockmile/domain/load';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import { useBrokerSuggestions } from '@/hooks/useLoadLookups';

export function BrokerSuggestions(): ReactElement | null {
  const { control, setValue } = useLoadFormContext();
  const [name, email = null] = useWatch({ control, name: ['brokerName', 'brokerEmail'] });
  const suggestions = useBrokerSuggestions({ name, email });

  function selectBroker(broker: BrokerSuggestion): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('brokerName', broker.name, options);
    if (broker.email) setValue('brokerEmail', broker.email, options);
  }

  if (suggestions.length === 0) return null;
  return (
    <ListSection>
      {suggestions.map((broker) => (
        <ListRow
          key={broker.name}
          icon="history"
          label={broker.name}
          description={broker.email ?? undefined}
          onPress={() => selectBroker(broker)}
        />
      ))}
    </ListSection>
  );
}
