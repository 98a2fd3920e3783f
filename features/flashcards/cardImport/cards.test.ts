import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { unseenCards } from '../rules';
import { readCards } from './cards';
import { readTable, readTextFile } from './table';

const read = (text, choices, separator) => readCards(readTable(text, separator), choices);
const pairs = (...input) => read(...input).cards.map(({ front, back }) => [front, back]);
const TWO_CARDS = [
  ['LHR', 'London, Heathrow'],
  ['ZRH', 'Zürich'],
];

test.each(
  Object.entries({
    'plain CSV': 'LHR,"London, Heathrow"\nZRH,Zürich',
    'Excel in Europe': '\ufeffFront;Back\r\nLHR;London, Heathrow\r\n;\r\nZRH;Zürich\r\n',
    'a sep line': 'sep=;\nLHR;London, Heathrow\nZRH;Zürich',
    'a title and an empty first column': ',My airports,\n,,\n,QUESTION,ANSWER\n,LHR,"London, Heathrow"\n,ZRH,Zürich',
    'columns in another order': 'Topic,Definition,Term\nUK,"London, Heathrow",LHR\nCH,Zürich,ZRH',
    'repeated headings': 'front,back\nLHR,"London, Heathrow"\nfront,back\nZRH,Zürich',
    'numbered rows': '1,LHR,"London, Heathrow"\n2,ZRH,Zürich',
    'typed with spaces': ' LHR , "London, Heathrow" \n\n\nZRH,  Zürich',
    Quizlet: 'LHR\tLondon, Heathrow\nZRH\tZürich\n',
    'Quizlet with semicolons between cards': 'LHR\tLondon, Heathrow;ZRH\tZürich;',
    'Anki with every extra column':
      '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n"a#1"\tBasic\tCrew\t<b>LHR</b>\t"<span style=""x"">London,</span>&nbsp;Heathrow"\tuk\nb2\tBasic\tCrew\tZRH[sound:zrh.mp3]\t<div>Z&#252;rich</div>\t',
  }),
)('%s gives the same cards', (_name, text) => {
  expect(pairs(text)).toEqual(TWO_CARDS);
  expect(read(text).flagged).toEqual([]);
});

test('whatever a spreadsheet writes comes back unchanged', () => {
  const side = fc
    .string({ unit: fc.constantFrom(...'ab é語,;|"\t\n<&#='), minLength: 1 })
    .filter((text) => text === text.trim());
  const anyCards = fc.array(fc.tuple(side, side), { minLength: 1 });
  fc.assert(
    fc.property(
      anyCards,
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('unix', 'windows'),
      (cards, delimiter, record_delimiter) => {
        const text = stringify([['Front', 'Back'], ...cards], { delimiter, record_delimiter, quoted_match: /\n/ });
        expect(pairs(text)).toEqual(cards);
      },
    ),
    { numRuns: 500 },
  );
});

test('quotes and angle brackets that nobody escaped stay in the text', () => {
  expect(pairs('"Brace" means\tHeads down\nScreen\t12" <b>wide')).toEqual([
    ['"Brace" means', 'Heads down'],
    ['Screen', '12" <b>wide'],
  ]);
  expect(pairs('Screen,12" wide')).toEqual([['Screen', '12" wide']]);
});

test('a cloze note does not show its answers on the front', () =>
  expect(pairs('#separator:tab\nGive {{c1::30}} compressions, {{c2::2::how many}} breaths\t')).toEqual([
    ['Give […] compressions, [how many] breaths', 'Give 30 compressions, 2 breaths'],
  ]));

test('a row that cannot be a card is flagged by its line, and never cut short', () => {
  const { cards, flagged } = read(
    `AMS,"Amsterdam\nSchiphol"\n\nLHR,London, Heathrow\nJFK\n,Paris\nDXB,${'x'.repeat(2001)}`,
  );
  expect(cards).toEqual([{ front: 'AMS', back: 'Amsterdam\nSchiphol' }]);
  expect(flagged.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
    '4 It has an extra “,”. Put that side in quotes, or separate the sides with tabs.',
    '5 The back is empty.',
    '6 The front is empty.',
    '7 The back is over 2,000 characters.',
  ]);
});

test('the user settles a doubtful separator, the headings and the columns', () => {
  const text = 'LHR,London; UK\nCDG,Paris; France';
  expect(readTable(text).isAmbiguous).toBe(true);
  expect(pairs(text, {}, ',')[0]).toEqual(['LHR', 'London; UK']);
  expect(pairs('English,French,Spanish\nwater,eau,agua', { hasHeadings: true, front: 2, back: 0 })).toEqual([
    ['agua', 'water'],
  ]);
});

test('repeats are left out, but one front may have two backs', () => {
  const { cards } = read('A,1\nA,1\nA,2\nB,3');
  expect(unseenCards(cards, [{ front: 'B', back: '3' }]).map(({ back }) => back)).toEqual(['1', '2']);
});

test.each([
  ['no text', ' \n,\n'],
  ['line 2 is never closed', 'A,1\nB,"2\nC,3'],
  ['not UTF-8', new TextDecoder().decode(Buffer.from('ZRH,Zürich', 'latin1'))],
  ['not UTF-8', new TextDecoder().decode(Buffer.from('A,1', 'utf16le'))],
  ['over 10,000 cards', 'A,1\n'.repeat(11_000)],
  ['over 50,000 lines', `A,1\n${',,\n'.repeat(600_000)}`],
  ['over 2 MB', 'x'.repeat(2_000_001)],
])('a refusal says “%s”', (message, text) => expect(() => readTable(text)).toThrow(message));

test('an oversized file is refused unread, and its copy deleted', async () => {
  const file = { size: 2_000_001, read: vi.fn(), discard: vi.fn() };
  await expect(readTextFile(file)).rejects.toThrow('over 2 MB');
  expect([file.read.mock.calls.length, file.discard.mock.calls.length]).toEqual([0, 1]);
});
