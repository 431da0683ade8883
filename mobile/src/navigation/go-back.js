import { router } from 'expo-router';

/** A screen that was opened by its address has nothing to go back to but the start. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
