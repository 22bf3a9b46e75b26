import { readFileSync } from 'node:fs';
import { describeWithShared } from '@test/describeWithShared';
import { sharedPath } from '@test/shared';
import { DESCEND_NOW_ACTION, SAFETY_ARTICLES } from './articles';
import { diallingUrl, EMERGENCY_CONTACTS } from './contacts';
import { positionReport } from './positionReport';

test('no card has an image or a link, which would need the network', () => {
  for (const { bodyMarkdown } of SAFETY_ARTICLES) expect(bodyMarkdown).not.toMatch(/\]\(|:\/\//);
});

test('each card on an illness or on descent opens with when to descend', () => {
  for (const { bodyMarkdown } of SAFETY_ARTICLES.filter(({ id }) => id !== 'rescue')) {
    expect(bodyMarkdown.trim()).toMatch(/^> \*\*[^*]*descend (now|at once)/i);
  }
});

test('a number is dialled as digits', () => {
  expect(diallingUrl('+977-1-4524111')).toBe('tel:+97714524111');
});

test('the position to copy says what is known and how old it is', () => {
  const fix = { lon: 83.938761, lat: 28.793449, accuracyM: 7.6, altitudeM: 5416, atMs: 0 };
  expect(positionReport(fix, 150_000).replace(/\u00a0/g, ' ')).toBe(
    'Position: 28.79345° N, 83.93876° E\nAltitude: 5,416 m\nGPS fix 2 min ago, accurate to 8 m',
  );
  expect(positionReport({ ...fix, lon: -70, lat: -32, accuracyM: null, altitudeM: null }, 0)).toBe(
    'Position: 32.00000° S, 70.00000° W\nAltitude: unknown\nGPS fix just now',
  );
});

describeWithShared('against the safety facts', () => {
  const [guidance, numbers] = readFileSync(sharedPath('facts', 'safety.md'), 'utf8').split(
    '## Numbers',
  );
  const figuresIn = (text) => new Set(text.replace(/^\d\. /gm, '').match(/\d+(,\d+)?/g));

  test('the cards have all of its figures and no others', () => {
    const cards = SAFETY_ARTICLES.map(({ summary, bodyMarkdown }) => summary + bodyMarkdown);
    expect(figuresIn([DESCEND_NOW_ACTION, ...cards].join('\n'))).toEqual(figuresIn(guidance));
  });

  test('the contacts are its numbers, with the unconfirmed ones marked', () => {
    const listed = [...numbers.matchAll(/\| ([+\d-]*\d) \|(.*)/g)];
    expect(
      EMERGENCY_CONTACTS.map(({ number, note }) => [number, /not confirmed/i.test(note)]),
    ).toEqual(listed.map(([, number, sources]) => [number, sources.includes('not confirmed')]));
  });
});

test.each(['hace', 'hape', 'descent', 'rescue'])('%s says to go back from High Camp', (id) => {
  const { bodyMarkdown } = SAFETY_ARTICLES.find((article) => article.id === id);
  expect(bodyMarkdown).toMatch(/From Thorong High Camp\W+go back/i);
});
