import { canCancel } from '@taxi-request/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useCancelRide } from '@/api/rides';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { layout } from '@/design/layout';
import { useFormat } from '@/i18n/format';
import { MessageButton } from './message-button';
import { RideFrame } from './ride-frame';
import { nextStop } from './ride-status';
import { TaxiDetails } from './taxi-details';
import { Timeline } from './timeline';
import { RideSummary } from './trip-summary';

function progressText(t, format, ride) {
  if (ride.status === 'arrived') return t('rides.trip.checkPlate');
  const etaMin = ride.driverPosition?.etaMin;
  if (etaMin == null) return t('rides.trip.noEta');
  return t(`rides.trip.eta.${nextStop(ride)}`, { time: format.duration(etaMin) });
}

export function TripScreen({ ride, role }) {
  const { t } = useTranslation();
  const format = useFormat();
  const footer = (
    <View style={layout.row}>
      {canCancel(ride.status, role) && <CancelButton ride={ride} />}
      <MessageButton ride={ride} style={layout.fill} />
    </View>
  );
  return (
    <RideFrame ride={ride} role={role} subtitle={progressText(t, format, ride)} footer={footer}>
      <Timeline ride={ride} />
      <Divider />
      <TaxiDetails driver={ride.driver} />
      <Divider />
      <RideSummary ride={ride} />
    </RideFrame>
  );
}

function CancelButton({ ride }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="secondary" label={t('rides.trip.cancel')} onPress={() => setAsking(true)} />
      {asking && <CancelDialog ride={ride} onClose={() => setAsking(false)} />}
    </>
  );
}

function CancelDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCancelRide(ride);
  return (
    <ConfirmDialog
      destructive
      title={t('rides.cancel.title')}
      text={t('rides.cancel.text')}
      confirmLabel={error ? t('common.retry') : t('rides.cancel.confirm')}
      cancelLabel={t('rides.cancel.keep')}
      busy={isPending}
      error={error}
      onConfirm={() => mutate()}
      onCancel={onClose}
    />
  );
}
