export * from './AirportSheet';
export * from './AutosaveField';
export * from './FormAirport';
export * from './FormDate';
export { FormText } from './FormText';
export * from './FormTime';
export * from './ZoneSheet';
