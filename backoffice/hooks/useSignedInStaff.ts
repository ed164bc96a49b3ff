import { useStaffQuery } from './useStaffQuery';

export function useSignedInStaff() {
  return useStaffQuery('getSignedInStaff', {}, { staleTime: 'static' });
}

/** The server refuses every action on the caller's own account. */
export function useIsOwnAccount(userId: string | undefined): boolean {
  const { data: staff } = useSignedInStaff();
  return userId !== undefined && userId === staff?.id;
}
