import { getEtaStopKind, isPositionStale } from '@dockmile/domain/eta';
import { hasReachedSubStatus, SUB_STATUSES, type SubStatus } from '@dockmile/domain/status';
import { STATUS_LABELS, STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import { STOP_KINDS, type StopKind } from '@dockmile/domain/stop';
import {
  formatAppointment,
  formatPositionAge,
  formatStopTime,
} from '@dockmile/domain/stopTimeFormat';
import { html } from 'hono/html';

import type { HtmlFragment, Page } from '../pages/renderPage';
import { findNearestCity } from '../stops/nearestCity';
import type { StoredStop } from '../stops/stopRows';
import { getZoneOffset } from '../stops/stopSchedule';
import type { TrackedLoad } from './findTrackedLoad';
import { TRACKING_STYLES } from './trackingStyles';

const REFRESH_INTERVAL_SECONDS = 60;
const PROGRESS_STEPS = SUB_STATUSES.filter((subStatus) => subStatus !== 'none');

/** Keyed by sub-status, so that the page does not reveal that a load is paid. */
const HEADLINES: Record<SubStatus, string> = {
  ...STATUS_LABELS,
  none: 'Booked',
  en_route: 'En route to pickup',
  loaded: 'Loaded, on the way to delivery',
};

export const EXPIRED_LINK_PAGE: Page = {
  title: 'Link expired',
  styles: TRACKING_STYLES,
  content: html`<section class="card expired">
    <h1>Link expired</h1>
    <p class="secondary">This tracking link is no longer active. Ask the carrier for an update.</p>
  </section>`,
};

export function buildTrackingPage(load: TrackedLoad, now: string): Page {
  const [loadNumber, ...otherReferences] = load.referenceNumbers;
  const heading = loadNumber ? `Load ${loadNumber}` : 'Load tracking';
  const headline =
    load.status === 'dispatched' ? STATUS_LABELS.dispatched : HEADLINES[load.subStatus];
  return {
    title: `${heading} · ${load.carrierName}`,
    styles: TRACKING_STYLES,
    refreshIntervalSeconds: REFRESH_INTERVAL_SECONDS,
    content: html`
      <header>
        <p class="carrier">${load.carrierName}</p>
        <h1>${heading}</h1>
        ${otherReferences.length > 0 && html`<p class="muted">Ref. ${otherReferences.join(' · ')}</p>`}
      </header>
      <section class="card">
        <p class="label">${load.status === 'in_transit' ? STATUS_LABELS.in_transit : 'Status'}</p>
        <h2>${headline}</h2>
        ${load.subStatus === 'none' && html`<p class="secondary">Live tracking starts when the driver accepts the load.</p>`}
        <ol class="progress" aria-label="Progress">
          ${PROGRESS_STEPS.map((step) => renderProgressStep(step, load.subStatus))}
        </ol>
      </section>
      ${load.status === 'in_transit' && html`<div class="columns">${renderEta(load, now)} ${renderLastPosition(load, now)}</div>`}
      <div class="columns">${STOP_KINDS.map((stopKind) => renderStop(load, stopKind))}</div>
      <p class="muted note">Times are local to each stop. This page updates every minute.</p>
    `,
  };
}

function renderProgressStep(step: SubStatus, subStatus: SubStatus): HtmlFragment {
  const label = STATUS_LABELS[step];
  if (!hasReachedSubStatus(subStatus, step)) return html`<li>${label}</li>`;
  if (step === subStatus && step !== 'delivered')
    return html`<li aria-current="step">${label}</li>`;
  return html`<li class="complete">${label}</li>`;
}

function renderEta(load: TrackedLoad, now: string): HtmlFragment | null {
  const stopKind = getEtaStopKind(load);
  if (!stopKind) return null;
  const isStale = load.eta && load.lastPosition && isPositionStale(load.lastPosition, now);
  return html`<section class="card">
    <p class="label">ETA to ${stopKind}</p>
    <h2>${formatTimeAtStop(load.eta, load[stopKind]) ?? 'Not available yet'}</h2>
    ${isStale && html`<p class="warning">Based on an old position, so it may be off.</p>`}
  </section>`;
}

function renderLastPosition({ lastPosition }: TrackedLoad, now: string): HtmlFragment {
  if (!lastPosition) {
    return html`<section class="card">
      <p class="label">Last position</p>
      <h2>No position yet</h2>
    </section>`;
  }
  const { lat, lng, recordedAt } = lastPosition;
  const locationName = findNearestCity(lastPosition) ?? `${lat.toFixed(1)}°, ${lng.toFixed(1)}°`;
  const ageClass = isPositionStale(lastPosition, now) ? 'warning' : 'live';
  return html`<section class="card">
    <p class="label">Last position</p>
    <h2>Truck near ${locationName}</h2>
    <p class="${ageClass}">Updated ${formatPositionAge(recordedAt, now)}</p>
  </section>`;
}

function renderStop(load: TrackedLoad, stopKind: StopKind): HtmlFragment {
  const stop = load[stopKind];
  const heading = stop.facilityName ?? stop.cityState ?? stop.address;
  const timesByLabel = {
    Appointment: formatAppointment(stop) ?? 'Not set',
    Arrived: formatTimeAtStop(stop.arrivedAt, stop),
    Departed: formatTimeAtStop(stop.departedAt, stop),
    Delivered: stopKind === 'delivery' ? formatTimeAtStop(load.deliveredAt, stop) : null,
  };
  const timeRows = Object.entries(timesByLabel).map(
    ([label, time]) =>
      time &&
      html`<dt>${label}</dt>
        <dd>${time}</dd>`,
  );
  return html`<section class="card">
    <p class="label ${stopKind}">${STOP_KIND_LABELS[stopKind]}</p>
    <h2>${heading}</h2>
    ${heading !== stop.address && html`<p class="secondary address">${stop.address}</p>`}
    <dl>${timeRows}</dl>
  </section>`;
}

/** Uses the offset in force at `timestamp`, which can differ from the appointment's. */
function formatTimeAtStop(timestamp: string | null, { timeZone }: StoredStop): string | null {
  return timestamp && formatStopTime(timestamp, getZoneOffset(timeZone, timestamp));
}
