import { useDriverProfile } from '@/api/driver';
import { Screen } from '@/components/screen';
import { ErrorState, LoadingState } from '@/components/states';

/** Loads the driver's profile, and then renders `children(profile)`. */
export function ProfileGate({ title, children }) {
  const { data: profile, error, refetch } = useDriverProfile();
  if (profile) return children(profile);
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
