import type { Facility } from '@prepline/contract';
import { useTranslation } from 'react-i18next';

import { getSetupSteps, type SetupStep } from '@/lib/setupSteps';

import { useFacilities } from './useFacilities';
import { useMembers } from './useMembers';
import { useOrders } from './useOrders';

/** Returns no steps until the dealer's facilities and members have loaded. For coordinators only. */
export function useSetupSteps(openFacility?: Facility): SetupStep[] {
  const { data: facilities } = useFacilities();
  const { data: members } = useMembers();

  return facilities && members ? getSetupSteps(facilities, members.length, openFacility) : [];
}

export interface SetupLink {
  label: string;
  href: string;
}

/** Leads from `facility` to the next set-up step, then to the first vehicle. */
export function useNextSetupLink(facility: Facility): SetupLink | null {
  const { t } = useTranslation();
  const steps = useSetupSteps(facility);
  const { orders, hasLoaded } = useOrders();
  const nextStep = steps.find((step) => !step.isComplete);

  if (nextStep) {
    return {
      label: t('setup.nextStep', { step: t(`setup.steps.${nextStep.name}`) }),
      href: nextStep.href,
    };
  }
  if (steps.length === 0 || !hasLoaded || orders.length > 0) return null;

  return { label: t('setup.nextStep', { step: t('setup.firstVehicle') }), href: '/new-vehicle' };
}
