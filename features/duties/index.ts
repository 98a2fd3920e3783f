export { DUTY_TYPE_OPTIONS, DutyFields } from './form/DutyFields';
export { CalledOutScreen, EditDutyScreen, NewDutyScreen } from './form/screens';
export { dutyFormSchema, entriesOf, valuesOfEntry } from './form/values';
export { LayoverStrip } from './LayoverStrip';
export { PeriodCard } from './PeriodCard';
export { WithPeriod } from './WithPeriod';
