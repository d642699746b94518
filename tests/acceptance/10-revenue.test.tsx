import { screen } from '@testing-library/react-native';

import { createTestCarrier } from '../support/factories';
import { createInvoicedLoad, createPaidLoad } from '../support/invoiceFactories';
import { pressTab, renderApp } from '../support/renderApp';
import { server } from '../support/testDevice';

it('acceptance check 10: Revenue shows earned $3,500, outstanding $2,000 and paid $1,500', async () => {
  const carrier = await createTestCarrier(server);
  await createInvoicedLoad(carrier, { rateCents: 200_000 });
  await createPaidLoad(carrier, { rateCents: 150_000 });
  await renderApp({ client: carrier.admin });

  await pressTab('Revenue tab');

  expect(await screen.findByLabelText(/^Earned \$/)).toHaveTextContent(/\$3,500/);
  expect(screen.getByLabelText(/^Outstanding \$/)).toHaveTextContent(/\$2,000/);
  expect(screen.getByLabelText(/^Paid \$/)).toHaveTextContent(/\$1,500/);
});
