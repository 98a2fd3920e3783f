export { CheckInPrompt } from './CheckInPrompt';
export { CheckInScreen } from './CheckInScreen';
export { WellnessScreen } from './WellnessScreen';
