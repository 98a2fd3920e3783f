import { Notice } from '@/components/ui';
import type { Finding } from '@/lib/limits';
import { dotted } from '@/lib/text';

/** Each short rest or exceeded limit, with its figures and its rule. */
export function FindingNotices({ findings = [] }: { findings?: Finding[] }) {
  return findings.map(({ title, figures, rule }) => (
    <Notice key={title + figures} tone="warning" title={title} text={dotted(figures, rule)} />
  ));
}
