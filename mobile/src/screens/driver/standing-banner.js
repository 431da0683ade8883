import { driverDetailsSchema } from '@taxi-request/common';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';

const OBSTACLES = {
  incomplete: { icon: IdCard, tone: 'accent', isFixedInProfile: true },
  pending: { icon: Hourglass, tone: 'warning' },
  rejected: { icon: ShieldAlert, tone: 'danger', isFixedInProfile: true },
  no_membership: { icon: ShieldAlert, tone: 'warning' },
};

/** What keeps a driver from going online, or null when nothing does. */
export function obstacleFor(profile) {
  if (profile.verification === 'verified') return profile.membershipActive ? null : 'no_membership';
  return driverDetailsSchema.safeParse(profile).success ? profile.verification : 'incomplete';
}

export function StandingBanner({ obstacle }) {
  const { t } = useTranslation();
  const { isFixedInProfile, ...look } = OBSTACLES[obstacle];
  const openProfile = {
    label: t('driver.standing.openProfile'),
    onPress: () => router.navigate('/driver/profile'),
  };
  return (
    <Banner
      {...look}
      title={t(`driver.standing.titles.${obstacle}`)}
      text={t(`driver.standing.texts.${obstacle}`)}
      action={isFixedInProfile && openProfile}
    />
  );
}
