export { CurrentLayover } from './CurrentLayover';
export { GuideScreen } from './GuideScreen';
export { LayoversScreen } from './LayoversScreen';
export { PickupScreen } from './PickupScreen';
export { pickupAlerts } from './store';
export { LayoverLink } from './LayoverCards';
export { LayoverScreen } from './LayoverScreen';
