import type { ConfirmDepartureInput } from '@dockmile/domain/departure';
import type { Load, LoadDriver } from '@dockmile/domain/load';
import type {
  CreateLoadInput,
  SetSubStatusInput,
  UpdateLoadInput,
} from '@dockmile/domain/loadInput';
import type { MarkPaidInput } from '@dockmile/domain/payment';

import type { HttpClient } from './client';

/** The writes that the server answers with the resulting load. */
export type LoadWrite =
  | { type: 'create_load'; input: CreateLoadInput }
  | { type: 'update_load'; input: UpdateLoadInput }
  | { type: 'assign_driver'; driver: LoadDriver | null; previousDriverId?: string | null }
  | { type: 'accept_load' }
  | { type: 'cancel_load' }
  | { type: 'set_sub_status'; input: SetSubStatusInput }
  | { type: 'set_location_status'; isLocationOff: boolean }
  | { type: 'confirm_departure'; input: ConfirmDepartureInput }
  | { type: 'mark_paid'; input: MarkPaidInput }
  | { type: 'undo_paid' };

interface WriteEnvelope {
  loadId: string;
  occurredAt: string;
  idempotencyKey: string;
}

export function sendLoadWrite(
  api: HttpClient,
  write: LoadWrite,
  { loadId, occurredAt, idempotencyKey }: WriteEnvelope,
): Promise<Load> {
  const param = { id: loadId };
  return api.sendRequest((routes) => {
    const loadRoute = routes.loads[':id'];
    switch (write.type) {
      case 'create_load':
        return routes.loads.$post({ json: write.input });
      case 'update_load':
        return loadRoute.$patch({ param, json: write.input });
      case 'assign_driver':
        return loadRoute.assign.$post({
          param,
          json: {
            driverId: write.driver?.id ?? null,
            previousDriverId: write.previousDriverId,
            occurredAt,
          },
        });
      case 'accept_load':
        return loadRoute.accept.$post({ param, json: { occurredAt } });
      case 'cancel_load':
        return loadRoute.cancel.$post({ param, json: { occurredAt } });
      case 'set_sub_status':
        return loadRoute['sub-status'].$post({ param, json: { occurredAt, ...write.input } });
      case 'set_location_status':
        return loadRoute['location-status'].$post({
          param,
          json: { isLocationOff: write.isLocationOff },
        });
      case 'confirm_departure':
        return loadRoute.departure.$post({ param, json: write.input });
      case 'mark_paid':
        return loadRoute['mark-paid'].$post({ param, json: { occurredAt, ...write.input } });
      case 'undo_paid':
        return loadRoute['undo-paid'].$post({ param, json: { occurredAt } });
    }
  }, idempotencyKey);
}

export async function deleteLoad(
  api: HttpClient,
  { loadId, idempotencyKey }: WriteEnvelope,
): Promise<void> {
  await api.sendRequest(
    (routes) => routes.loads[':id'].$delete({ param: { id: loadId } }),
    idempotencyKey,
  );
}
