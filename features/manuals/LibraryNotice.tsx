import { Notice } from '@/components/ui';

export function LibraryNotice() {
  return (
    <Notice text="The safety library is general guidance, written by an AI model. Your airline’s own manual and training always take precedence." />
  );
}
