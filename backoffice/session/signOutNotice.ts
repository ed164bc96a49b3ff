import { toast } from 'sonner';

const TOAST_ID = 'signOutNotice';

/** Stays until the next sign-in: the reader may be away when it appears. */
export function showSignOutNotice(message: string): void {
  toast.info(message, { id: TOAST_ID, duration: Infinity });
}

export function dismissSignOutNotice(): void {
  toast.dismiss(TOAST_ID);
}
