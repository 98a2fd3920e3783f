import { FeedbackHost } from './FeedbackHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A panel over the screen, open while it is rendered. On iOS it would hide a system share sheet: close it first. */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} overlay={<FeedbackHost />} />;
}
