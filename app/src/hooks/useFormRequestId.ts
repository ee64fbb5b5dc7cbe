import { useState } from 'react';
import { createClientId } from '../lib/clientId';

/**
 * One request id for every save of a form. After a lost response the seller may edit and save again, and
 * the server then updates what the first save wrote. Call `renewRequestId` when the form starts a new item.
 */
export function useFormRequestId(): { requestId: string; renewRequestId: () => void } {
  const [requestId, setRequestId] = useState(createClientId);
  return { requestId, renewRequestId: () => setRequestId(createClientId()) };
}
