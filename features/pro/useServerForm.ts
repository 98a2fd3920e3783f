import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useServices } from '@/hooks/useServices';
import { ApiFailure } from '@/services/api';
import { attempt } from '@/stores/feedback';
import { useConnection } from './useConnection';

/** Sends a one-field form to the server. A refusal shows under the field, and an outage holds the form until it ends. */
export function useServerForm<Values extends FieldValues, Output>(
  { handleSubmit, setError }: UseFormReturn<Values, unknown, Output>,
  field: FieldPath<Values>,
  send: (values: Output) => Promise<void>,
) {
  const { haptic } = useServices();
  const { connected, noteOutage } = useConnection();
  // The keyboard's return key submits too, and has no busy state of its own.
  const sending = useRef(false);

  function showFailure(error: unknown) {
    haptic('error');
    if (error instanceof ApiFailure && error.reason) setError(field, { message: error.message });
    else noteOutage(error);
  }

  async function submit() {
    if (!connected || sending.current) return;
    sending.current = true;
    await attempt(() => handleSubmit(send)().catch(showFailure));
    sending.current = false;
  }
  return { connected, submit };
}
