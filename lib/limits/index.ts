export { gapsIn } from './coverage';
export * from './findings';
export * from './presets';
export * from './recovery';
export * from './rest';
export { dayClock, lengthOfHours, ruleOf, type Stretch } from './terms';
export * from './totals';
