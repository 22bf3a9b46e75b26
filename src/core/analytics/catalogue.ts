// Everything that the app can count, shared by the app, the server and the report.
//
// An event's mere presence says something, so each one follows a tap of the user's and nothing
// else: never a launch, a timer, a GPS fix, or anything reached from Safety.

interface CatalogueEntry {
  /** What is recorded, in the user's words. */
  records: string;
  /** What the operator wants to know. */
  question: string;
  /** What the answer would change. */
  reason: string;
  /** At most one, since combinations would be rare enough to single a phone out. */
  prop?: { name: string; values: Readonly<Record<string, string>> };
}

const TRANSFER_OUTCOME = {
  name: 'outcome',
  values: {
    ready: 'finished',
    no_space: 'not enough space',
    network: 'connection lost',
    server: 'server refused',
    checksum: 'damaged file',
    other: 'another failure',
  },
} as const;

export const CATALOGUE = {
  pack_download: {
    records: 'How a map download ended',
    question: 'How do first downloads end?',
    reason: 'Tells a pack that is too large from a server or a link that is failing.',
    prop: TRANSFER_OUTCOME,
  },
  pack_update: {
    records: 'How a map update ended',
    question: 'How do updates end?',
    reason: 'An update needs room for two packs, so it can fail where a download did not.',
    prop: TRANSFER_OUTCOME,
  },
  pack_resume: {
    records: 'That you resumed a download',
    question: 'Do downloads have to resume?',
    reason: 'Shows whether the pack is too large to fetch in one go.',
    prop: { name: 'after', values: { pause: 'after a pause', failure: 'after a failure' } },
  },
  pack_check: {
    records: 'What “Check for updates” found',
    question: 'What does the update check find?',
    reason: 'Shows whether corrections to the map reach people.',
    prop: {
      name: 'outcome',
      values: { current: 'up to date', available: 'an update', failed: 'could not check' },
    },
  },
  pack_delete: {
    records: 'That you deleted the map',
    question: 'Is the pack deleted?',
    reason: 'Shows whether the space that it takes matters.',
  },
  map_layer: {
    records: 'That you switched a map layer on or off',
    question: 'Which layers get switched?',
    reason: 'A layer that many switch is probably cluttering the map.',
    prop: {
      name: 'layer',
      values: { trail: 'trail', teahouses: 'teahouses', water: 'water', passes: 'passes' },
    },
  },
  map_locate: {
    records: 'That you pressed the locate button, not what it found',
    question: 'Is the locate button used?',
    reason: 'Shows whether the map is used to find the way, or only to plan.',
  },
  place_open: {
    records: 'That you tapped a place on the map, not which',
    question: 'Are places tapped?',
    reason: 'Shows whether people discover that places have details.',
  },
  route_open: {
    records: 'That you opened a route, not which',
    question: 'Are routes read?',
    reason: 'Shows whether more day plans are worth writing.',
  },
  route_filter: {
    records: 'That you filtered the routes, not what you chose',
    question: 'Which filters are used?',
    reason: 'Shows what people choose a trek by.',
    prop: { name: 'by', values: { difficulty: 'by difficulty', days: 'by days' } },
  },
  route_compare: {
    records: 'That you compared routes, not which',
    question: 'Are routes compared?',
    reason: 'Shows whether the comparison earns its place.',
  },
  route_profile: {
    records: 'That you moved a finger along an elevation profile',
    question: 'Is the profile scrubbed?',
    reason: 'Shows whether people discover the gesture.',
  },
  route_show: {
    records: 'That you showed a route or a day on the map, not which',
    question: 'Are plans viewed on the map?',
    reason: 'Shows whether people discover that a day can be tapped.',
    prop: { name: 'part', values: { route: 'a whole route', day: 'one day' } },
  },
  route_follow: {
    records: 'That you pressed “Follow this route”, not on which',
    question: 'Are routes followed?',
    reason: 'Shows whether the stage card is worth more work.',
  },
  gpx_import: {
    records: 'How a GPX import ended',
    question: 'Why do GPX imports fail?',
    reason: 'Shows which kinds of file the importer should learn to read.',
    prop: {
      name: 'outcome',
      values: {
        imported: 'imported',
        too_large: 'too large',
        not_gpx: 'not a GPX file',
        cut_off: 'cut off',
        malformed: 'malformed',
        no_points: 'no points',
        bad_coordinates: 'bad coordinates',
      },
    },
  },
  gpx_manage: {
    records: 'That you showed, renamed or deleted a track, not which',
    question: 'What is done with imported tracks?',
    reason: 'Shows whether the track list needs more tools.',
    prop: { name: 'action', values: { show: 'showed', rename: 'renamed', delete: 'deleted' } },
  },
  journal_save: {
    records: 'That you saved a journal entry, and nothing in it',
    question: 'Is the journal used?',
    reason: 'Shows whether the journal is worth more work.',
  },
  expense_save: {
    records: 'That you saved an expense, and nothing in it',
    question: 'Is the spending log used?',
    reason: 'Shows whether the spending log is worth more work.',
  },
  records_export: {
    records: 'That you pressed Export, not where it went',
    question: 'Are records exported?',
    reason: 'Records are in no backup, so an export is the only way to keep them.',
  },
  units_change: {
    records: 'That you changed the height unit, not to which',
    question: 'Is the height unit changed?',
    reason: 'Shows whether the first run should ask for it.',
  },
} as const satisfies Record<string, CatalogueEntry>;

export type UsageEventName = keyof typeof CATALOGUE;

/** The arguments that follow an event's name: its one closed prop, if it has one. */
export type UsageProps<Name extends UsageEventName> = (typeof CATALOGUE)[Name] extends {
  prop: { name: infer Prop extends string; values: infer Values };
}
  ? [props: Record<Prop, keyof Values>]
  : [props?: Record<string, never>];

export const CATALOGUE_ENTRIES: readonly [string, CatalogueEntry][] = Object.entries(CATALOGUE);
