import { hashJson } from '@lanyard/domain/hash';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the life of a form, so that saving again after a lost response creates nothing twice. */
export function useRequestId(): string {
  const [requestId] = useState(() => randomUUID());
  return requestId;
}

/** Returns an id for each set of a form's values, so that a retry with other values is not taken for a repeat. */
export function useRequestIdGetter(): (values: object) => string {
  const formId = useRequestId();
  return (values) => hashJson({ formId, values });
}
