import type { Plan } from '@dockmile/domain/plan';

/** The receipt that the app's fake billing issues and the dev server accepts. */
export function createFakeReceipt(plan: Plan): string {
  return `fake-receipt:${plan}`;
}
