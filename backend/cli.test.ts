import { trek } from '@test/trek';

test('a mistyped command is named, and starts nothing', () => {
  expect(trek('pak', '--out', 'pack')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'trek: There is no command "pak". trek --help lists them.\n',
  });
});
