import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixedRandom, randomSource } from '@/test/support/random';
import { airliners, nextQuestion, pickOption, questionAbout, QUIZ_GAME } from './rules';

const named = (name) => airliners().find((type) => type.name === name);

function playThrough(choose) {
  const random = fixedRandom();
  let quiz = QUIZ_GAME.start(random);
  while (quiz.question) quiz = QUIZ_GAME.schema.parse(nextQuestion(pickOption(quiz, choose(quiz.question)), random));
  return quiz;
}

test('there are at least 80 types, each with its own name and codes', () => {
  expect(airliners().length).toBeGreaterThanOrEqual(80);
  for (const [field, form] of Object.entries({ name: /\S/, iata: /^[A-Z\d]{3}$/, icao: /^[A-Z][A-Z\d]{2,3}$/ }))
    expect(
      new Set(
        airliners()
          .map((type) => type[field])
          .filter((value) => form.test(value)),
      ).size,
    ).toBe(airliners().length);
});

test('every question has four different options, of which one is right', () =>
  fc.assert(
    fc.property(randomSource, (random) => {
      for (const type of airliners()) {
        const { options, system } = questionAbout(type, random);
        expect(new Set(options.map(({ code }) => code)).size).toBe(4);
        expect(options.filter(({ name, code }) => name === type.name || code === type[system])).toEqual([
          { name: type.name, code: type[system] },
        ]);
      }
    }),
    { numRuns: 10 },
  ));

test.each([
  ['Embraer E170', 'Embraer E175'],
  ['Boeing 777-300', 'Boeing 777-300ER'],
  ['Bombardier CRJ100', 'Bombardier CRJ200'],
  ['Airbus A320', 'Airbus A320neo'],
])('%s and %s, which timetables list under one code, are never each other’s wrong answer', (...pair) =>
  fc.assert(
    fc.property(randomSource, fc.constantFrom(...pair), (random, asked) => {
      const offered = questionAbout(named(asked), random).options.map(({ name }) => name);
      expect(offered.filter((name) => pair.includes(name))).toEqual([asked]);
    }),
  ),
);

test('a type is asked both ways in both systems, against its relatives', () => {
  const questions = fc.sample(randomSource, 100).map((random) => questionAbout(named('Boeing 737-800'), random));
  expect(new Set(questions.map(({ system, asksFor }) => system + asksFor)).size).toBe(4);
  expect(questions.flatMap(({ options }) => options).filter(({ name }) => !name.startsWith('Boeing 737'))).toEqual([]);
});

test('three mistakes end the game and are kept for the review', () => {
  const { known, mistakes } = playThrough(({ options, name }) => options.find((option) => option.name !== name).name);
  expect([known.length, mistakes.length]).toEqual([0, 3]);
});

test('a perfect game asks every type once', () =>
  expect(playThrough(({ name }) => name).known.toSorted()).toEqual(
    airliners()
      .map(({ name }) => name)
      .toSorted(),
  ));

test('a question can be neither skipped nor answered twice', () => {
  const asked = QUIZ_GAME.start(fixedRandom());
  expect(nextQuestion(asked, fixedRandom())).toBe(asked);
  const answered = pickOption(asked, asked.question.name);
  expect(pickOption(answered, asked.question.name)).toBe(answered);
});
