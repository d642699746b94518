import { router } from 'expo-router';

import { hasErrorCode } from '@/apis/errors';
import { confirmAction } from '@/store/dialogStore';

import { showErrorToast } from '../errorMessages';

/** Opens the upgrade prompt when the plan has no free seat, and shows any other error as a toast. */
export async function showTeamError(error: unknown): Promise<void> {
  if (!hasErrorCode(error, 'plan_limit_reached')) return showErrorToast(error);
  const isConfirmed = await confirmAction({
    title: 'Upgrade to add a driver',
    message:
      'Your plan has no free driver seat. Move to a bigger plan, or free a seat by revoking an invite or deactivating a driver.',
    confirmLabel: 'See plans',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) router.push('/settings/plan');
}
