import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/navigation/go-back';
import { IconButton } from './button';

export function BackButton({ onPress = goBack, ...props }) {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onPress} {...props} />;
}
