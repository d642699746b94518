import type { StopTime } from '@dockmile/domain/departure';
import type { Detention } from '@dockmile/domain/detention';
import type { Invoice, InvoiceSnapshot, InvoiceStop } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';
import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import type { StopKind } from '@dockmile/domain/stop';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';
import { html, raw } from 'hono/html';

import { formatMinutes } from '../detention/detentionText';
import { formatFullDate } from '../formatDates';
import { INVOICE_STYLES } from './invoiceStyles';
import { formatPaymentTerms, formatRegistrations } from './invoiceText';

type Markup = ReturnType<typeof html>;

const TIME_SOURCE_LABELS: Record<StopTime['source'], string> = {
  gps: 'Recorded by GPS',
  manual: 'Entered manually',
  pod: 'Time of POD photo',
};

/** The printable invoice. The `html` tag escapes every interpolated string. */
export function renderInvoiceHtml(invoice: Invoice): string {
  const { snapshot } = invoice;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Invoice ${invoice.number}</title>
        ${raw(`<style>${INVOICE_STYLES}</style>`)}
      </head>
      <body>
        ${renderHeader(invoice)} ${renderParties(snapshot)} ${renderNoticeOfAssignment(snapshot)}
        ${renderReferences(snapshot)}
        <section class="columns">
          ${renderStop('pickup', snapshot.pickup)} ${renderStop('delivery', snapshot.delivery)}
        </section>
        ${renderLineItems(invoice)} ${renderDetentions(snapshot)} ${renderTerms(invoice)}
      </body>
    </html>`.toString();
}

function renderHeader({ number, issuedAt, dueAt, totalCents, snapshot }: Invoice): Markup {
  const { carrier, paymentTermsDays } = snapshot;
  const summaryRows = [
    ['Invoice number', number],
    ['Invoice date', formatFullDate(issuedAt)],
    ['Terms', formatPaymentTerms(paymentTermsDays)],
    ['Due date', formatFullDate(dueAt)],
    ['Amount due', formatCents(totalCents)],
  ];
  return html`<header class="columns">
    <div>
      <p class="carrier-name">${carrier.name}</p>
      <p class="multiline">${carrier.address}</p>
      <p>${carrier.billingEmail}</p>
      <p>${formatRegistrations(carrier)}</p>
    </div>
    <div class="summary">
      <h1>INVOICE</h1>
      <table>
        ${summaryRows.map(
          ([label, value]) =>
            html`<tr>
              <th>${label}</th>
              <td>${value}</td>
            </tr>`,
        )}
      </table>
    </div>
  </header>`;
}

function renderParties({ broker, carrier, factoring }: InvoiceSnapshot): Markup {
  return html`<section class="columns">
    <div>
      <h2>Bill to</h2>
      <p><b>${broker.name}</b></p>
      <p>${broker.email}</p>
    </div>
    <div>
      <h2>Remit to</h2>
      <p><b>${factoring?.factorName ?? carrier.name}</b></p>
      <p class="multiline">${factoring?.remitToAddress ?? carrier.address}</p>
    </div>
  </section>`;
}

function renderReferences({ referenceNumbers }: InvoiceSnapshot): Markup {
  return html`<section>
    <h2>Reference numbers</h2>
    <p>${referenceNumbers.map((reference) => html`<b class="reference">${reference}</b> `)}</p>
  </section>`;
}

function renderStop(stopKind: StopKind, { facilityName, address, date }: InvoiceStop): Markup {
  return html`<div>
    <h2>${STOP_KIND_LABELS[stopKind]}</h2>
    <p><b>${facilityName}</b></p>
    <p class="multiline">${address}</p>
    <p>${date && formatFullDate(date)}</p>
  </div>`;
}

function renderLineItems({ lineItems, totalCents }: Invoice): Markup {
  const rows = lineItems.map(
    ({ label, amountCents }) =>
      html`<tr>
        <td>${label}</td>
        <td class="amount">${formatCents(amountCents)}</td>
      </tr>`,
  );
  return html`<table class="rows">
      <thead>
        <tr>
          <th>Description</th>
          <th class="amount">Amount</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    <p class="total">Total (USD) <span class="amount">${formatCents(totalCents)}</span></p>`;
}

function renderDetentions(snapshot: InvoiceSnapshot): Markup | null {
  if (snapshot.detentions.length === 0) return null;
  const rows = snapshot.detentions.map((detention) =>
    renderDetention(detention, snapshot[detention.stopKind]),
  );
  return html`<section>
    <table class="rows">
      <thead>
        <tr>
          <th>Detention</th>
          <th>In</th>
          <th>Out</th>
          <th>Free time</th>
          <th>Billable time</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}

function renderDetention(detention: Detention, stop: InvoiceStop): Markup {
  const { stopKind, arrival, departure, startedAt, hourlyRateCents } = detention;
  return html`<tr>
    <td>${STOP_KIND_LABELS[stopKind]}</td>
    <td>${renderStopTime(arrival, stop)}</td>
    <td>${departure && renderStopTime(departure, stop)}</td>
    <td>
      <b>${formatMinutes(detention.freeMinutes)}</b>
      <p>from ${formatStopTime(startedAt, stop)}</p>
    </td>
    <td>
      <b>${formatMinutes(detention.billableMinutes)}</b>
      <p>${hourlyRateCents !== null && `at ${formatCents(hourlyRateCents)}/hr`}</p>
    </td>
  </tr>`;
}

function renderStopTime({ at, source }: StopTime, stop: InvoiceStop): Markup {
  return html`<b>${formatStopTime(at, stop)}</b>
    <p>${TIME_SOURCE_LABELS[source]}</p>`;
}

function renderNoticeOfAssignment({ factoring }: InvoiceSnapshot): Markup | null {
  if (!factoring) return null;
  return html`<section class="notice">
    <h2>Notice of assignment</h2>
    <p class="multiline">${factoring.noticeOfAssignment}</p>
  </section>`;
}

function renderTerms({ number, dueAt, snapshot }: Invoice): Markup {
  return html`<section>
    <p>
      Please pay by ${formatFullDate(dueAt)}, and include invoice number ${number} with your
      payment.
    </p>
    <p>Questions? Write to ${snapshot.carrier.billingEmail}. Thank you for your business.</p>
  </section>`;
}
