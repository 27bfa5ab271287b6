import * as v from 'valibot';

import type { Catalogue } from './fact';
import { timestampSchema } from './localDate';
import { createTextSchema } from './text';

export const FLAG_REASONS = ['wrongFact', 'brokenLink', 'outdated', 'other'] as const;
export const MAX_FLAG_NOTE_LENGTH = 500;

export const flagReportSchema = v.object({
  id: v.string(),
  factId: v.string(),
  reason: v.picklist(FLAG_REASONS),
  note: createTextSchema(MAX_FLAG_NOTE_LENGTH),
  createdAt: timestampSchema,
  status: v.picklist(['queued', 'sent']),
});

export type FlagReason = (typeof FLAG_REASONS)[number];
export type FlagReport = Readonly<v.InferOutput<typeof flagReportSchema>>;

export interface FlagMessage {
  readonly subject: string;
  readonly body: string;
}

/** The message goes to the content maintainer, so it is in English for every locale. */
const REASON_LABELS: Readonly<Record<FlagReason, string>> = {
  wrongFact: 'Wrong fact',
  brokenLink: 'Broken link',
  outdated: 'Outdated',
  other: 'Other',
};

/** Oldest first. */
export function getQueuedFlags(flags: ReadonlyMap<string, FlagReport>): FlagReport[] {
  return [...flags.values()].filter((report) => report.status === 'queued');
}

export function findQueuedFlag(
  flags: ReadonlyMap<string, FlagReport>,
  factId: string,
): FlagReport | undefined {
  return getQueuedFlags(flags).find((report) => report.factId === factId);
}

export function createFlagMessage(
  report: FlagReport,
  catalogue: Catalogue,
  appVersion: string,
): FlagMessage {
  const fact = catalogue.factsById.get(report.factId);
  const reason = REASON_LABELS[report.reason];
  const lines = [
    `Reason: ${reason}`,
    ...(report.note ? [`Note: ${report.note}`] : []),
    '',
    `Fact: ${report.factId}`,
    ...(fact ? [`Text: ${fact.text}`, `Source: ${fact.publisher}, ${fact.sourceUrl}`] : []),
    '',
    `Pack version: ${catalogue.packVersion}`,
    `App version: ${appVersion}`,
  ];
  return { subject: `Handful flag: ${report.factId} (${reason})`, body: lines.join('\n') };
}
