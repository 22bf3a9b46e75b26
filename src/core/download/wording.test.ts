import { problemMessage, waitText } from './wording';

const plain = (text) => text.replaceAll('\u00a0', ' ');

test('too little space gives the amounts, and never asks to free nothing', () => {
  const { title, text } = problemMessage({ kind: 'space', neededBytes: 12e6, freeBytes: 12e6 - 1 });
  expect(title).toBe('Not enough space');
  expect(plain(text)).toBe(
    'The map needs 12.0 MB and this phone has 12.0 MB free. Free another 100 kB, then try again.',
  );
});

test('a newer format says to update the app', () => {
  expect(problemMessage({ kind: 'newerFormat' }).title).toBe('Update the app');
});

test.each([
  [0, '5 s'],
  [41, '45 s'],
  [56, '1 min'],
  [3500, '58 min'],
  [5400, '1 h 30 min'],
])('%d s is shown as %s', (seconds, text) => expect(plain(waitText(seconds))).toBe(text));
