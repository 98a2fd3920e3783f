import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { FormAirport, FormDate, FormText, FormTime } from '@/components/forms';
import { Button, Chip, Chips, Column, IconButton, Row, Section } from '@/components/ui';
import { DUTY_TYPE_NAMES, DUTY_TYPES, isSector, type DutyType } from '@/lib/duty';
import type { TimeBasis } from '@/lib/roster';
import { useSettings } from '@/stores/settings';
import { blankSector, type DutyValues } from './values';

interface DutyFieldsProps {
  form: UseFormReturn<DutyValues>;
  /** Whose clock the typed times are on. */
  basis: TimeBasis;
  /** One row only: no further sectors or days. */
  single?: boolean;
}

export const DUTY_TYPE_OPTIONS = DUTY_TYPES.map((value) => ({ value, label: DUTY_TYPE_NAMES[value] }));

function useZoneHint(basis: TimeBasis) {
  const baseIata = useSettings((settings) => settings.baseIata);
  return (iata: string | undefined) =>
    basis === 'utc' ? 'UTC' : `${(basis === 'base' ? baseIata : iata) || 'Local'} time`;
}

function SectorFields({ form: { control, setValue }, basis, single }: DutyFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'sectors' });
  const sectors = useWatch({ control, name: 'sectors' });
  const reportOffsetMin = useSettings((settings) => settings.reportOffsetMin);
  const zoneHint = useZoneHint(basis);
  const last = sectors.at(-1);
  const several = fields.length > 1;
  return (
    <>
      {fields.map(({ id }, index) => {
        const { from, to, deadhead = false } = sectors[index] ?? {};
        return (
          <Section key={id} label={several ? `Sector ${index + 1}` : 'Sector'}>
            <Row>
              <FormText
                grow
                control={control}
                name={`sectors.${index}.flightNo`}
                label="Flight number"
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={9}
              />
              {several && (
                <Chip
                  toggle
                  label="Deadhead"
                  chosen={deadhead}
                  onPress={() => setValue(`sectors.${index}.deadhead`, !deadhead, { shouldDirty: true })}
                />
              )}
              {several && (
                <IconButton bare icon="trash-alt" label={`Remove sector ${index + 1}`} onPress={() => remove(index)} />
              )}
            </Row>
            <Row align="flex-start">
              <FormAirport grow control={control} name={`sectors.${index}.from`} label="From" />
              <FormAirport grow control={control} name={`sectors.${index}.to`} label="To" />
            </Row>
            <Row align="flex-start">
              <FormTime grow control={control} name={`sectors.${index}.dep`} label="Departure" hint={zoneHint(from)} />
              <FormTime grow control={control} name={`sectors.${index}.arr`} label="Arrival" hint={zoneHint(to)} />
            </Row>
          </Section>
        );
      })}
      {!single && (
        <Button
          small
          kind="outline"
          icon="plus"
          label="Add next sector"
          onPress={() => append(blankSector(last?.to ?? ''), { focusName: `sectors.${fields.length}.flightNo` })}
        />
      )}
      <Section label="Whole duty">
        <Row align="flex-start">
          <FormTime
            grow
            control={control}
            name="report"
            label="Report"
            placeholder="Optional"
            hint={`${zoneHint(sectors[0]?.from)}. If empty, ${reportOffsetMin} min before departure.`}
          />
          <FormTime
            grow
            control={control}
            name="release"
            label="Release"
            placeholder="Optional"
            hint={zoneHint(last?.to)}
          />
        </Row>
      </Section>
    </>
  );
}

function GroundFields({ form: { control }, basis }: DutyFieldsProps) {
  const zone = useZoneHint(basis)(useWatch({ control, name: 'place' }));
  return (
    <>
      <FormAirport control={control} name="place" label="Place" />
      <Row align="flex-start">
        <FormTime grow control={control} name="report" label="Start" hint={`${zone}. Leave empty for all day.`} />
        <FormTime grow control={control} name="release" label="End" hint={zone} />
      </Row>
    </>
  );
}

export function DutyFields(props: DutyFieldsProps) {
  const { control, setValue, getValues } = props.form;
  const type = useWatch({ control, name: 'type' });
  const flying = isSector({ type });
  const chooseType = (chosen: DutyType) => {
    setValue('type', chosen, { shouldDirty: true });
    // The old name would hide the new type.
    if (chosen !== type) setValue('label', '');
    getValues('sectors').forEach((_, index) => setValue(`sectors.${index}.deadhead`, chosen === 'deadhead'));
  };
  return (
    <>
      <Chips label="Duty type" options={DUTY_TYPE_OPTIONS} value={type} onChange={chooseType} />
      <Column>
        <FormDate control={control} name="date" label="Date" />
        {type === 'off' && !props.single && (
          <FormDate control={control} name="until" label="Last day" placeholder="Just the one day" />
        )}
        {!flying && type !== 'off' && <GroundFields {...props} />}
        {!flying && (
          <FormText
            control={control}
            name="label"
            label="Name (optional)"
            placeholder={type === 'off' ? 'Annual leave' : DUTY_TYPE_NAMES[type]}
            maxLength={60}
          />
        )}
      </Column>
      {flying && <SectorFields {...props} />}
    </>
  );
}
