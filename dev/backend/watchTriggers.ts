import type { Firestore } from 'firebase-admin/firestore';

export interface TriggerHandlers {
  onOutboxMessageCreated: (messageId: string) => Promise<unknown>;
  onChatRelayWritten: (relayId: string) => Promise<unknown>;
}

/** Does for a test project what the Functions emulator does for Firestore triggers. Returns the stop function. */
export function watchTriggers(firestore: Firestore, handlers: TriggerHandlers): () => void {
  let isStopped = false;

  function reportFailure(error: unknown): void {
    // An invocation that is still running may fail once its documents and fakes are gone.
    if (!isStopped) console.error('Firestore trigger failed', error);
  }

  const unsubscribeFunctions = [
    firestore.collection('outbox').onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'added') handlers.onOutboxMessageCreated(doc.id).catch(reportFailure);
      }
    }, reportFailure),
    firestore.collection('chat_relays').onSnapshot((snapshot) => {
      for (const { doc } of snapshot.docChanges()) handlers.onChatRelayWritten(doc.id).catch(reportFailure);
    }, reportFailure),
  ];
  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
