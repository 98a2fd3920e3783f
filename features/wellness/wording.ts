import type { Colour } from '@/theme';
import type { Factor, Level } from './fatigue';

export const LEVELS: Record<Level, { name: string; colour: Colour }> = {
  low: { name: 'Low', colour: 'accent' },
  moderate: { name: 'Moderate', colour: 'onAmber' },
  high: { name: 'High', colour: 'danger' },
};

export const FACTORS: Record<Factor, { label: string; advice: string }> = {
  sleepHours: {
    label: 'Hours of sleep',
    advice: 'Make sleep the next thing you do. If time is short, nap for 20 minutes and leave time to wake up fully.',
  },
  sleepQuality: {
    label: 'Sleep quality',
    advice: 'Rest in a dark, cool and quiet room. Skip alcohol, and caffeine in the six hours before you sleep.',
  },
  stress: {
    label: 'Stress',
    advice: 'Wind down before you rest: a walk, a shower or slow breathing, with your phone put away.',
  },
  mood: {
    label: 'Mood',
    advice: 'Rest, eat and get some daylight. If you’ve felt low for days, talk to peer support or a doctor.',
  },
  hoursAwake: {
    label: 'Hours since last rest',
    advice: 'You’ve been awake a long time. Sleep as soon as you can, and put off whatever can wait.',
  },
};
