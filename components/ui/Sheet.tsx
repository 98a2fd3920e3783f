import { FeedbackHost } from './FeedbackHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A panel over the screen, open for as long as it is rendered. */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} overlay={<FeedbackHost />} />;
}
