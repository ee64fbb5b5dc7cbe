import type { StaffMember, Store } from '@dangol/domain';
import { showToast } from '../components/common/Toast';
import { signOutOfFirebase, type SessionUser } from '../services/session';
import { useAppSelector } from './useAppState';
import { useServices } from './useServices';
import { useStrings } from './useStrings';

export function useSessionUser(): SessionUser | null {
  return useAppSelector((state) => state.session.user);
}

/** The live store document. Only for screens that are registered while the seller has a store. */
export function useStore(): Store {
  const store = useAppSelector((state) => state.session.store);
  if (!store) throw new Error('useStore was called while the session has no store');
  return store;
}

/** The signed-in user's membership. Only for screens that are registered while the seller has a store. */
export function useStaffMember(): StaffMember {
  const member = useAppSelector((state) => state.session.member);
  if (!member) throw new Error('useStaffMember was called while the session has no store');
  return member;
}

export function useIsOwner(): boolean {
  return useAppSelector((state) => state.session.member?.role === 'owner');
}

/** Returns a function that signs out. The session then clears every cache and shows the Welcome screen. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices();
  const { errors } = useStrings().common;
  return () => signOutOfFirebase(auth).catch(() => showToast(errors.unknown, 'error'));
}
