import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { queryClient } from '@/api/query-client';
import { paperTheme } from '@/design/theme';
import { i18n } from '@/i18n';

export function AppProviders({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </I18nextProvider>
    </QueryClientProvider>
  );
}
