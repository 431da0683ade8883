import { LANGUAGES } from '@taxi-request/common';
import { useTranslation } from 'react-i18next';
import { setLanguage, useLanguage } from '@/state/session';
import { ChoiceGroup } from './choice-group';

/** Switches the app's language at once. Each is named in its own words. */
export function LanguageChoice({ onChange }) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((lng) => ({
    value: lng,
    label: t('common.languageName', { lng }),
  }));
  const choose = (language) => {
    setLanguage(language);
    onChange(language);
  };
  return (
    <ChoiceGroup
      label={t('common.language')}
      options={options}
      value={useLanguage()}
      onChange={choose}
    />
  );
}
