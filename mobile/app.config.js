const PAGE_COLOUR = '#070B14';
const APP_ID = 'es.taxirequest.app';

export default {
  name: 'Taxi Request',
  slug: 'taxi-request',
  scheme: 'taxirequest',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOUR,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: ['expo-router'],
  extra: {
    apiUrl: process.env.API_URL,
    hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY),
  },
};
