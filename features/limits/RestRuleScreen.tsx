import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Button, goBack, ListCard, Notice, OptionRow, Screen, Section } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { PRESETS } from '@/lib/limits';
import { groupBy } from '@/lib/lists';
import { showToast } from '@/stores/feedback';
import { saveSettings, useSettings } from '@/stores/settings';
import { fieldsOf, ruleFormSchema, ruleValues, typedFigures } from './ruleForm';

const CHOICES = [
  { value: 'hours', title: 'Set hours', detail: 'The same rest before every duty, and no other limit' },
  { value: 'easa', title: 'EASA', detail: 'Rest as long as the duty before, duty and block limits, recovery rest' },
  { value: 'faa', title: 'FAA', detail: 'Flight attendants’ rest, long duties and a day off in seven' },
] as const;

const SOURCES = { easa: 'the 2014 text of Regulation (EU) 83/2014 and CS-FTL.1', faa: '14 CFR 121.467' };

export function RestRuleScreen() {
  const { storage, haptic } = useServices();
  const settings = useSettings();
  const { control, handleSubmit, formState, setValue } = useForm({
    defaultValues: ruleValues(settings),
    resolver: zodResolver(ruleFormSchema(settings)),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const {
    field: { value: chosen, onChange },
  } = useController({ control, name: 'restRule' });

  const save = handleSubmit(
    async (changes) => {
      await saveSettings(storage, changes);
      showToast('Rest rule saved');
      allowLeaving();
      goBack();
    },
    () => haptic('error'),
  );
  const figure = { control, inputMode: 'decimal', selectTextOnFocus: true } as const;

  return (
    <Screen title="Rest rule" footer={<Button label="Save rule" onPress={save} />}>
      <ListCard>
        {CHOICES.map(({ value, ...text }) => (
          <OptionRow key={value} role="radio" checked={value === chosen} onPress={() => onChange(value)} {...text} />
        ))}
      </ListCard>
      {chosen === 'hours' ? (
        <FormText
          {...figure}
          name="restMinHours"
          label="Minimum rest (hours)"
          hint="The least rest that you need between a release and the next report. 10.5 is ten and a half hours."
        />
      ) : (
        <>
          <Notice
            text={`These figures start from ${SOURCES[chosen]}. Airline agreements are often stricter, so edit any to match yours.`}
          />
          {[...groupBy(fieldsOf(chosen), ({ group }) => group)].map(([group, fields]) => (
            <Section key={chosen + group} label={group}>
              {fields.map(({ name, label, optional }) => (
                <FormText
                  key={name}
                  {...figure}
                  name={`figures.${chosen}.${name}`}
                  label={label}
                  placeholder={optional ? 'No limit' : undefined}
                />
              ))}
            </Section>
          ))}
          <Button
            kind="quiet"
            icon="history"
            label={`Reset to the ${PRESETS[chosen].name} figures`}
            onPress={() =>
              setValue(`figures.${chosen}`, typedFigures(PRESETS[chosen].figures), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </>
      )}
    </Screen>
  );
}
