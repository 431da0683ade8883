import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import User from 'lucide-react-native/icons/user';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceGroup } from '@/components/choice-group';
import { Text } from '@/components/text';
import { layout } from '@/design/layout';

export function RoleChoice({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'role' }).field;
  const options = [
    { value: 'passenger', label: t('account.roles.passenger'), icon: User },
    { value: 'driver', label: t('account.roles.driver'), icon: CarTaxiFront },
  ];
  return (
    <View style={layout.tightStack}>
      <Text variant="label" tone="soft" aria-hidden>
        {t('account.role')}
      </Text>
      <ChoiceGroup label={t('account.role')} options={options} value={value} onChange={onChange} />
      {value === 'driver' && (
        <Text variant="caption" tone="muted">
          {t('account.driverHint')}
        </Text>
      )}
    </View>
  );
}
