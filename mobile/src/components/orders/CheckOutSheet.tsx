import { nameInputSchema } from '@prepline/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '@/components/facilities/LocationPicker';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useAppServices } from '@/hooks/useAppServices';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import { useFacilities } from '@/hooks/useFacilities';
import { useFeedback } from '@/hooks/useFeedback';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsSettling } from '@/hooks/useIsSettling';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import { useSaveError } from '@/hooks/useSaveError';
import { useUser } from '@/hooks/useSession';
import type { DisplayedDetail } from '@/lib/displayedTypes';
import { findNextStep } from '@/lib/flowSteps';
import { joinParts } from '@/lib/formatters';
import { hasErrorCode } from '@/lib/requestError';

const MAX_LOCATION_LENGTH_IN_BUTTON = 24;

interface CheckOutSheetProps {
  orderId: string;
  onClose: () => void;
}

export function CheckOutSheet({ orderId, onClose }: CheckOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const user = useUser();
  const { detail } = useOrderDetail(orderId);

  // The order stops being done when its Finish is rejected, or when anyone checks it out.
  const isDone = detail?.order.status === 'done';
  const isCheckedOutByColleague =
    detail?.order.status === 'checked_out' && detail.order.changedById !== user.id;

  useEffect(() => {
    if (isCheckedOutByColleague) showError(t('errors.code.version_conflict'));
  }, [isCheckedOutByColleague, showError, t]);

  useEffect(() => {
    if (!isDone) onClose();
  }, [isDone, onClose]);

  return detail && isDone && <CheckOutForm detail={detail} onClose={onClose} />;
}

function CheckOutForm({
  detail,
  onClose,
}: {
  detail: DisplayedDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { orderCommands } = useAppServices();
  const { showSuccess, showError } = useFeedback();
  const getIdempotencyKey = useIdempotencyKey();
  const [chosenText, setChosenText] = useState<string | null>(null);
  const { error, reportError, clearError } = useSaveError();
  const confirmDiscard = useDiscardConfirmation();

  const { order, flow } = detail;
  const currentText = order.vehicle.locationText;
  const facility = useFacilities().data?.find(({ id }) => id === order.facilityId);
  const locations = facility?.locations ?? [];
  const lastUsedText = facility?.stations.find(
    ({ id }) => id === order.stationId,
  )?.lastLocationText;
  const preselectedText = lastUsedText ?? currentText;
  const locationText = nameInputSchema.safeParse(chosenText ?? preselectedText).data;
  const nextStep = findNextStep(flow, order);

  // The button appears where Finish was, and a fresh facility list may still change the preselection.
  const isSettling = useIsSettling(preselectedText, { isSettlingOnMount: true });

  async function checkOut(): Promise<void> {
    if (locationText === undefined) return;
    clearError();

    try {
      await orderCommands.checkOut(order, locationText, getIdempotencyKey(locationText));
      showSuccess(t('checkOut.saved', { regNo: order.vehicle.regNo, location: locationText }));
    } catch (failure) {
      if (hasErrorCode(failure, 'version_conflict')) showError(failure);
      else reportError(failure);
    }
  }

  async function requestClose(): Promise<void> {
    const listedTexts = [currentText, lastUsedText, ...locations.map(({ label }) => label)];
    const hasTypedText = !!chosenText && !listedTexts.includes(chosenText);

    if (!hasTypedText || (await confirmDiscard())) onClose();
  }

  const isNameable =
    locationText !== undefined && locationText.length <= MAX_LOCATION_LENGTH_IN_BUTTON;
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={
          isNameable
            ? t('checkOut.confirm', { location: locationText })
            : t('checkOut.confirmWithoutLocation')
        }
        isDisabled={locationText === undefined}
        isLocked={isSettling && chosenText === null}
        onPress={checkOut}
      />
    </>
  );
  const subtitle = joinParts(
    order.vehicle.regNo,
    currentText !== '' && t('checkOut.nowAt', { location: currentText }),
    nextStep && t('checkOut.nextStop', { station: nextStep.station.name }),
  );

  return (
    <BottomSheet
      title={t('checkOut.title')}
      subtitle={subtitle}
      footer={footer}
      onClose={requestClose}
    >
      <LocationPicker
        locations={locations}
        currentText={currentText}
        lastUsedText={lastUsedText}
        value={chosenText ?? preselectedText}
        onChange={setChosenText}
      />
    </BottomSheet>
  );
}
