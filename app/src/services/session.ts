import type { StaffMember, Store } from '@dangol/domain';
import { onAuthStateChanged, signOut, type Auth } from 'firebase/auth';
import { collection, query, where, type Firestore, type Query } from 'firebase/firestore';
import { listenToQuery, type DropObserver } from './database/listenToQuery';
import { createStoreDatabase } from './database/storeDatabase';

export interface SessionUser {
  id: string;
  email: string | null;
  displayName: string | null;
}

export interface StoreAccess {
  member: StaffMember;
  store: Store;
}

export function subscribeToUser(auth: Auth, onChange: (user: SessionUser | null) => void): () => void {
  return onAuthStateChanged(auth, (user) =>
    onChange(user && { id: user.uid, email: user.email, displayName: user.displayName }),
  );
}

export function signOutOfFirebase(auth: Auth): Promise<void> {
  return signOut(auth);
}

export function buildMembershipQuery(firestore: Firestore, userId: string): Query {
  return query(
    collection(firestore, 'staff_members'),
    where('user_id', '==', userId),
    where('accepted', '==', true),
  );
}

/** Follows the user's newest membership and its store. Reports null when the user has no store. */
export function subscribeToStoreAccess(
  firestore: Firestore,
  userId: string,
  onChange: (access: StoreAccess | null) => void,
  onDropChange: DropObserver,
): () => void {
  let member: StaffMember | undefined;
  let store: Store | undefined;
  let unsubscribeFromStore: (() => void) | undefined;

  function reportAccess(): void {
    onChange(member && store ? { member, store } : null);
  }

  function followStore(storeId: string): () => void {
    return createStoreDatabase(firestore, storeId, onDropChange).subscribeToQuery(
      { collection: 'stores' },
      {
        onUpdate({ documents }) {
          store = documents[0];
          reportAccess();
        },
      },
    );
  }

  function handleMemberships(memberships: readonly StaffMember[]): void {
    const previousStoreId = member?.store_id;
    member = [...memberships].sort((left, right) => right.created_at - left.created_at)[0];
    if (member?.store_id !== previousStoreId) {
      unsubscribeFromStore?.();
      store = undefined;
      unsubscribeFromStore = member && followStore(member.store_id);
    }
    if (!member || store) reportAccess();
  }

  const unsubscribeFromMemberships = listenToQuery<StaffMember>(
    buildMembershipQuery(firestore, userId),
    { onUpdate: ({ documents }) => handleMemberships(documents) },
    onDropChange,
  );
  return () => {
    unsubscribeFromMemberships();
    unsubscribeFromStore?.();
  };
}
