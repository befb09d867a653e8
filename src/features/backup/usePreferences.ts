import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/services';

const queryKey = ['preferences'];

export function usePreferences() {
  const { preferences } = useServices().device;
  return useQuery({ queryKey, queryFn: preferences.read }).data;
}

export function useRefreshPreferences(): () => void {
  const client = useQueryClient();
  return () => void client.invalidateQueries({ queryKey });
}
