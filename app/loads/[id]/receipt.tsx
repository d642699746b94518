import type { ReactElement } from 'react';

import { ReceiptForm } from '@/components/documents/ReceiptForm';
import { RouteLoad } from '@/components/loads/RouteLoad';

export default function ReceiptRoute(): ReactElement {
  return <RouteLoad>{(load) => <ReceiptForm load={load} />}</RouteLoad>;
}
