import type { TFunction } from 'i18next';

import { getErrorMessage } from './errorMessages';
import { hasErrorCode, RequestError } from './requestError';

/** Says what blocks an admin change. Any other failure gets its general message. */
export function getRefusalMessage(t: TFunction, error: unknown): string {
  const { reason, count = 0, names = [] } = error instanceof RequestError ? error.details : {};

  switch (reason) {
    case 'station_has_open_orders':
      return t('admin.refusal.openOrders', { count });
    case 'station_in_templates':
      return t('admin.refusal.templates', {
        count,
        names: names.map((name) => `“${name}”`).join(', '),
      });
    case 'facility_has_stations':
      return t('admin.refusal.stations', { count });
    case 'last_coordinator':
      return t('admin.refusal.lastCoordinator');
    case 'email_at_other_dealer':
      return t('admin.refusal.emailAtOtherDealer');
    default:
      return getErrorMessage(t, error);
  }
}

/** Assigns a `duplicate` refusal to a form's `name` field. Returns null for any other failure. */
export function getDuplicateNameFailure(
  t: TFunction,
  error: unknown,
): { name: 'name'; message: string } | null {
  return hasErrorCode(error, 'duplicate')
    ? { name: 'name', message: t('common.duplicateName') }
    : null;
}
