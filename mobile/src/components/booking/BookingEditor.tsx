import { BOOKING_STEP_MINUTES, MAX_BOOKING_MINUTES, MIN_BOOKING_MINUTES } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Plate } from '@/components/vehicles/Plate';
import { useAppServices } from '@/hooks/useAppServices';
import { useBookingForm } from '@/hooks/useBookingForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsSettling } from '@/hooks/useIsSettling';
import { useSaveError } from '@/hooks/useSaveError';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import { hasErrorCode } from '@/lib/requestError';

import { DayAgenda } from './DayAgenda';
import { DayStrip } from './DayStrip';
import { OverlapWarning } from './OverlapWarning';
import { StartGrid } from './StartGrid';

interface BookingEditorProps {
  /** The order as it was when the screen opened, so a colleague's later change is a conflict. */
  order: DisplayedOrder;
  requestedStart: Date | null;
  onDone: () => void;
}

export function BookingEditor({ order, requestedStart, onDone }: BookingEditorProps): ReactNode {
  const { t } = useTranslation();
  const { orderCommands } = useAppServices();
  const { formatDayTime, formatDuration } = useFormatters();
  const { showSuccess, showError } = useFeedback();
  const getIdempotencyKey = useIdempotencyKey();
  const { slot, otherBookings, isInPast, isDirty, setDay, setStart, setMinutes } = useBookingForm(
    order,
    requestedStart,
  );
  const { closeScreen } = useDiscardGuard(isDirty);
  const { error, reportError, clearError } = useSaveError();
  // Save appears where the order's Book button was.
  const isSettling = useIsSettling(order.id, { isSettlingOnMount: true });

  async function saveBooking(): Promise<void> {
    const booking = { bookedStart: slot.start.toISOString(), bookedMinutes: slot.minutes };
    clearError();

    try {
      await orderCommands.bookOrder(order, booking, getIdempotencyKey(booking));
      showSuccess(
        t('booking.saved', { regNo: order.vehicle.regNo, time: formatDayTime(slot.start) }),
      );
    } catch (failure) {
      if (!hasErrorCode(failure, 'version_conflict')) return reportError(failure);
      showError(failure);
    }

    closeScreen(onDone);
  }

  const header = (
    <ScreenHeader isForm title={t('booking.title')}>
      <Plate regNo={order.vehicle.regNo} />
    </ScreenHeader>
  );
  const footer = (
    <>
      {isInPast ? (
        <Banner message={t('errors.code.time_in_past')} />
      ) : (
        <ErrorBanner error={error} />
      )}
      <Button
        label={t('common.save')}
        isDisabled={isInPast}
        isLocked={isSettling}
        onPress={saveBooking}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs">
        <DayStrip value={slot.start} onChange={setDay} />
        <StartGrid value={slot.start} bookings={otherBookings} onChange={setStart} />
      </Column>
      <Stepper
        label={t('booking.duration')}
        value={slot.minutes}
        valueText={formatDuration(slot.minutes)}
        min={MIN_BOOKING_MINUTES}
        max={MAX_BOOKING_MINUTES}
        step={BOOKING_STEP_MINUTES}
        onChange={setMinutes}
      />
      <OverlapWarning slot={slot} bookings={otherBookings} onUseStart={setStart} />
      <DayAgenda order={order} slot={slot} bookings={otherBookings} />
    </Screen>
  );
}
