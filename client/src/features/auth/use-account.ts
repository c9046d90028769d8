import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys';
import { useApi } from '../../app-shell/runtime-context';

export function useAccount() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.account, queryFn: () => api.getAccount() });
}
