import type { ExtractedFields } from '@dockmile/domain/extraction';

import { findMaximum } from '../collections';
import { getHeight } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { isInLetterhead } from '../layout/spans';
import {
  BILL_OF_LADING_FIELDS,
  BILL_OF_LADING_TITLES,
  RATE_CONFIRMATION_TITLES,
} from '../vocabulary/general';
import { BILL_OF_LADING_LABELS } from '../vocabulary/references';
import { CONFIDENCE, type Field } from './field';

type DocumentType = NonNullable<ExtractedFields['documentType']>;

/** Drivers can open a bill of lading but must not see a rate, so a doubt favors `rate_con`. */
export function findDocumentType(
  segments: Segment[],
  hasRate: boolean,
): Field<DocumentType> | null {
  const findTitle = (pattern: RegExp): Segment | undefined =>
    findMaximum(
      segments.filter(
        (segment) => pattern.test(segment.text) && (!segment.isProse || isInLetterhead(segment)),
      ),
      getHeight,
    );
  const rateTitle = findTitle(RATE_CONFIRMATION_TITLES.anywhere);
  const billTitle = findTitle(BILL_OF_LADING_TITLES.anywhere);
  if (rateTitle && (hasRate || !billTitle || getHeight(rateTitle) >= getHeight(billTitle))) {
    return { value: 'rate_con', confidence: CONFIDENCE.confirmed };
  }
  if (hasRate) {
    return { value: 'rate_con', confidence: billTitle ? CONFIDENCE.uncertain : CONFIDENCE.likely };
  }
  if (!billTitle)
    return hasBillOfLadingFields(segments)
      ? { value: 'bol', confidence: CONFIDENCE.uncertain }
      : null;
  return {
    value: 'bol',
    confidence: isInLetterhead(billTitle) ? CONFIDENCE.confirmed : CONFIDENCE.uncertain,
  };
}

/** Recognizes a bill of lading whose title is illegible. */
function hasBillOfLadingFields(segments: Segment[]): boolean {
  return (
    segments.some(
      (segment) => isInLetterhead(segment) && BILL_OF_LADING_LABELS.atStart.test(segment.text),
    ) && segments.some(({ text }) => BILL_OF_LADING_FIELDS.atStart.test(text))
  );
}
