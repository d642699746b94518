import { createContext, use } from 'react';
import { useWatch } from 'react-hook-form';

import { Badge } from '@/components/core/Badge';
import type { FieldProps } from '@/components/core/FieldFrame';
import { useLoadFormContext } from '@/hooks/useLoadForm';
import type { FieldReadings } from '@/hooks/useScan';
import type { FieldName } from '@/lib/loadForm/fieldReadings';

export const FieldReadingsContext = createContext<FieldReadings>({});

/** The props that mark a field for review for as long as it holds the text that a scan read. */
export function useReviewProps(name: FieldName): Partial<FieldProps> {
  const { control } = useLoadFormContext();
  const text = useWatch({ control, name });
  const reading = use(FieldReadingsContext)[name];
  if (!reading || reading.text !== text) return {};
  if (!reading.isUncertain) return { badge: <Badge tone="gold" label="check" /> };
  return {
    badge: <Badge tone="gold" icon="warning-amber" label="check" />,
    hint: 'Not sure about this one. Compare it with the document.',
    isHighlighted: true,
  };
}
