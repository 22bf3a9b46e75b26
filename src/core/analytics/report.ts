import { monthText } from '../format/calendar';
import { CATALOGUE_ENTRIES } from './catalogue';
import { EVENTS_BY_NAME, type UsageEvent } from './events';

const SMALLEST_SHOWN = 5;
const TOO_FEW = `fewer than ${SMALLEST_SHOWN}`;
const BAR_WIDTH = 30;

export interface UsageCount {
  month: string;
  /** The event's JSON. */
  event: string;
  phones: number;
}

interface ReportRow extends Omit<UsageEvent, 'json'> {
  phones: number | typeof TOO_FEW;
}

interface MonthReport {
  month: string;
  events: ReportRow[];
}

/**
 * Newest month first. Every event has a row, so that none and one look the same, and nothing is
 * totalled, so that no hidden count can be worked out.
 */
export function usageReport(counts: readonly UsageCount[]): MonthReport[] {
  const byKey = new Map(counts.map(({ month, event, phones }) => [month + event, phones]));
  const months = [...new Set(counts.map(({ month }) => month))].sort().reverse();
  return months.map((month) => ({
    month,
    events: [...EVENTS_BY_NAME.values()].flat().map(({ json, ...event }) => {
      const phones = byKey.get(month + json) ?? 0;
      return { ...event, phones: phones < SMALLEST_SHOWN ? TOO_FEW : phones };
    }),
  }));
}

function monthLines({ month, events }: MonthReport): string[] {
  const longest = Math.max(...events.map(({ phones }) => (phones === TOO_FEW ? 0 : phones)));
  const labelWidth = Math.max(...events.map(({ label }) => label?.length ?? 0));
  const rowLine = ({ label, phones }: ReportRow): string => {
    const bar = phones === TOO_FEW ? '' : '█'.repeat(Math.ceil((phones / longest) * BAR_WIDTH));
    const figure = String(phones).padStart(TOO_FEW.length);
    return `    ${(label ?? 'yes').padEnd(labelWidth)}  ${figure}  ${bar}`.trimEnd();
  };
  return [
    `${monthText(month)}: phones that reported each answer`,
    ...CATALOGUE_ENTRIES.flatMap(([name, { question }]) => [
      `  ${question} (${name})`,
      ...events.filter((row) => row.name === name).map(rowLine),
    ]),
  ];
}

export function usageReportText(report: readonly MonthReport[]): string {
  if (report.length === 0) return 'No usage has been counted yet.';
  return report.map((month) => monthLines(month).join('\n')).join('\n\n');
}
