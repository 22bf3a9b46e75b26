/** The promise that goes with the catalogue, as the user reads it. */
export const NEVER_RECORDED: readonly string[] = [
  'Anything in Safety, or that you opened it',
  'The altitude advisory',
  'Your position or altitude',
  'Which route, day or place you looked at',
  'Anything you typed or imported: journal lines, amounts, notes, names, tracks',
  'Error messages',
  'Your phone’s model, language or time zone',
  'When you opened the app, or your path through it',
  'The time or order of anything, or how often you did it',
  'An ID of any kind for you or your phone',
];
