export { DutyDetailScreen } from './DutyDetailScreen';
export { ScheduleScreen } from './ScheduleScreen';
