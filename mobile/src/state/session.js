import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES } from '@taxi-request/common';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const deviceLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];

/** Who is signed in, and in which language. `restored` turns true once storage has been read. */
export const useSession = create(
  persist(
    () => ({
      token: null,
      user: null,
      language: deviceLanguage(),
      expired: false,
      restored: false,
    }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ token, user, language }) => ({ token, user, language }),
      onRehydrateStorage: () => () => useSession.setState({ restored: true }),
    },
  ),
);

/** Null for a moment while the screens of a session that has just ended are leaving. */
export const useUser = () => useSession((session) => session.user);
export const useLanguage = () => useSession((session) => session.language);

export const startSession = ({ token, user }) =>
  useSession.setState({ token, user, expired: false });

/** `expired` when it was the server that ended it. */
export const endSession = ({ expired = false } = {}) =>
  useSession.setState({ token: null, user: null, expired });

/** Ignores a late answer about someone who has since signed out. */
export const updateUser = (user) =>
  useSession.setState((session) => (session.user?.id === user.id ? { user } : session));

export const setLanguage = (language) => useSession.setState({ language });

/** Whatever keeps a user's data registers here to forget it. */
export const onSessionEnd = (forget) =>
  useSession.subscribe((session, before) => {
    if (before.token && !session.token) forget();
  });
