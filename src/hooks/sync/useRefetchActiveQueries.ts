import { useQueryClient } from '@tanstack/react-query';

/** For the pull to refresh of a screen whose parts each have their own query. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
