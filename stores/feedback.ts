import { create } from 'zustand';

interface ToastMessage {
  text: string;
  undo?: () => Promise<unknown>;
}

interface Question {
  title: string;
  message: string;
  /** Without it the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useFeedback = create<{ toast?: ToastMessage; dialog?: Question & { answer(confirmed: boolean): void } }>(
  () => ({}),
);

export const showToast = (text: string, undo?: ToastMessage['undo']): void =>
  useFeedback.setState({ toast: { text, undo } });

export const hideToast = (): void => useFeedback.setState({ toast: undefined });

/** Resolves to whether the user confirmed. */
export function ask(question: Question): Promise<boolean> {
  useFeedback.getState().dialog?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useFeedback.setState({ dialog: undefined });
      resolve(confirmed);
    };
    useFeedback.setState({ dialog: { ...question, answer } });
  });
}

export const confirmDiscard = (): Promise<boolean> =>
  ask({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Drops the toast, and declines the dialog. */
export function dismissFeedback(): void {
  hideToast();
  useFeedback.getState().dialog?.answer(false);
}

/** The cause alone: Expo wraps a phone's errors in the name of the call that failed, and a code. */
export function failureText(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/^[^]*Caused by: /, '').replace(/^.*?Error code [^:]*: /, '');
}

/** Runs an action and shows its failure. Every control runs its handler through this. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    void ask({ title: 'That didn’t work', message: failureText(error) });
  }
}
