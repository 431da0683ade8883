import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { openLocationSettings } from './device-location';

export function LocationNotice({ error }) {
  const { t } = useTranslation();
  const isDenied = error.code === 'location_denied';
  const settings = isDenied &&
    openLocationSettings && { label: t('common.openSettings'), onPress: openLocationSettings };
  return (
    <Banner
      icon={LocateOff}
      text={isDenied ? t('places.locationDenied') : t('places.locationUnavailable')}
      action={settings}
    />
  );
}
