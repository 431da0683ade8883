import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@taxi-request/common';
import { locateDevice } from './device-location';

const FRESH_MS = 30 * SECOND_MS;

/** The device's position as a query, renewed while `wanted`. After a refusal, only `refetch` asks again. */
export function useDevicePosition({ wanted }) {
  return useQuery({
    queryKey: ['device-position'],
    queryFn: locateDevice,
    enabled: (query) => wanted && query.state.status !== 'error',
    refetchOnWindowFocus: true,
    staleTime: FRESH_MS,
  });
}
