import type { ReactElement } from 'react';

import { InvoiceDraftScreen } from '@/components/invoices/InvoiceDraftScreen';
import { IssuedInvoiceScreen } from '@/components/invoices/IssuedInvoiceScreen';
import { RouteLoad } from '@/components/loads/RouteLoad';
import { AdminOnly } from '@/components/navigation/AdminOnly';

export default function InvoiceRoute(): ReactElement {
  return (
    <AdminOnly>
      <RouteLoad>
        {(load, refetchLoad) =>
          load.invoice ? (
            <IssuedInvoiceScreen
              load={load}
              number={load.invoice.number}
              refetchLoad={refetchLoad}
            />
          ) : (
            <InvoiceDraftScreen load={load} refetchLoad={refetchLoad} />
          )
        }
      </RouteLoad>
    </AdminOnly>
  );
}
