export { CrewSettingsScreen } from './CrewSettingsScreen';
export { WelcomeScreen } from './WelcomeScreen';
