import { useMutation, useQuery } from '@tanstack/react-query';
import { endSession, setLanguage, startSession, updateUser } from '@/state/session';
import { api } from './client';

/** The account's language takes over, unless the user has just picked one, which is then saved. */
export function useSignIn({ languagePicked }) {
  const { mutate: saveProfile } = useSaveProfile();
  return useMutation({
    mutationFn: (form) => api.post('/auth/sign-in', form),
    onSuccess(session) {
      const language = languagePicked ?? session.user.language;
      setLanguage(language);
      startSession(session);
      if (language !== session.user.language) saveProfile({ language });
    },
  });
}

/** Picks up changes that were made on another device. */
export const useRefreshUser = () =>
  useQuery({
    queryKey: ['me'],
    queryFn: async ({ signal }) => {
      const user = await api.get('/me', { signal });
      updateUser(user);
      return user;
    },
  });

export const useSaveProfile = () =>
  useMutation({ mutationFn: (changes) => api.patch('/me', changes), onSuccess: updateUser });

export const useChangePassword = () =>
  useMutation({ mutationFn: (passwords) => api.post('/me/password', passwords) });

/** The device forgets the session even when the server cannot be told. */
export const useSignOut = () =>
  useMutation({ mutationFn: () => api.post('/auth/sign-out'), onSettled: () => endSession() });

export const useDeleteAccount = () =>
  useMutation({ mutationFn: () => api.delete('/me'), onSuccess: () => endSession() });
