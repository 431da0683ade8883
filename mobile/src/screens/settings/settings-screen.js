import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useRefreshUser, useSaveProfile } from '@/api/account';
import { ErrorBanner } from '@/components/banner';
import { Card, CardHeader } from '@/components/card';
import { LanguageChoice } from '@/components/language-choice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { layout } from '@/design/layout';
import { useUser } from '@/state/session';
import { AccountCard } from './account-card';
import { ProfileCard } from './profile-card';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const saveLanguage = useSaveProfile();
  useRefreshUser();
  if (!user) return null;

  return (
    <Screen title={t('account.settings')} subtitle={user.email}>
      <Card>
        <CardHeader icon={Languages} title={t('common.language')} />
        <LanguageChoice onChange={(language) => saveLanguage.mutate({ language })} />
        <ErrorBanner
          error={saveLanguage.error}
          onRetry={() => saveLanguage.mutate(saveLanguage.variables)}
        />
      </Card>
      <ProfileCard user={user} />
      <AccountCard />
      <Text variant="caption" tone="muted" style={layout.centredText}>
        {t('account.mapCredit')}
      </Text>
    </Screen>
  );
}
