import fc from 'fast-check';
import { drawableName } from './lettering';

test.each([
  ['Thoraṅ Phedi', 'Thoran Phedi'],
  ['Cafe\u0301 Nilgiri', 'Café Nilgiri'],
  ['Bob’s Lodge – Annex', "Bob's Lodge - Annex"],
  ['Yak\u2009Kharka\n', 'Yak Kharka'],
  ['Manang (मनाङ)', 'Manang'],
  ['मनाङ 2', undefined],
  [undefined, undefined],
])('%j is lettered as %j', (name, lettered) => {
  expect(drawableName(name)).toBe(lettered);
});

test('no text needs a glyph outside the bundled range', () => {
  const isDrawable = (text) => /^[\u0020-\u00ff]+$/.test(drawableName(`a${text}`) ?? 'a');
  fc.assert(fc.property(fc.string({ unit: 'binary' }), isDrawable), { seed: 5416 });
});
