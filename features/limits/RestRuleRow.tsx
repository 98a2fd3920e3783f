import { router } from 'expo-router';
import { ItemRow } from '@/components/ui';
import { lengthOfHours, ruleOf } from '@/lib/limits';
import { dotted } from '@/lib/text';
import { lengthText } from '@/lib/time';
import { useSettings } from '@/stores/settings';

/** The chosen rule and the least rest that it asks for. */
export function RestRuleRow() {
  const { name, figures } = ruleOf(useSettings());
  const [atBase, away] = [figures.restAtBase, figures.restAway].map((hours) => lengthText(lengthOfHours(hours)));
  return (
    <ItemRow
      icon="moon"
      title="Rest rule"
      detail={dotted(name, atBase === away ? `at least ${atBase}` : `${atBase} at base, ${away} away`)}
      onPress={() => router.push('/profile/rest')}
    />
  );
}
