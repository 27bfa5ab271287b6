import { withEntry, withoutEntry } from '../../domain/collections';
import {
  createFlagMessage,
  findQueuedFlag,
  type FlagMessage,
  type FlagReport,
} from '../../domain/flags';
import type { MailResult } from '../../services/types';
import { type AppStore, persistRecord } from '../appStore';

function putFlag(store: AppStore, report: FlagReport): void {
  store.setState({ flags: withEntry(store.getState().flags, report.id, report) });
  persistRecord(store, 'flags', report);
}

/** Queues a report, or edits the one already queued for the fact. */
export function queueFlag(
  store: AppStore,
  content: Pick<FlagReport, 'factId' | 'reason' | 'note'>,
): FlagReport {
  const { clock, createUuid } = store.services;
  const queuedReport = findQueuedFlag(store.getState().flags, content.factId);
  const report: FlagReport = {
    ...content,
    id: queuedReport?.id ?? createUuid(),
    createdAt: queuedReport?.createdAt ?? clock.getNow().toISOString(),
    status: 'queued',
  };
  putFlag(store, report);
  return report;
}

export function getFlagMessage(store: AppStore, report: FlagReport): FlagMessage {
  return createFlagMessage(report, store.getState().catalogue, store.services.buildInfo.appVersion);
}

/** Opens the mail composer. The report stays queued unless the result is `composed`. */
export async function sendFlag(store: AppStore, report: FlagReport): Promise<MailResult> {
  const { buildInfo, mail } = store.services;
  if (buildInfo.flagEmail === null) return 'unavailable';
  const result = await mail.compose({
    recipient: buildInfo.flagEmail,
    ...getFlagMessage(store, report),
  });
  if (result === 'composed') putFlag(store, { ...report, status: 'sent' });
  return result;
}

export function deleteFlag(store: AppStore, report: FlagReport): void {
  store.setState({ flags: withoutEntry(store.getState().flags, report.id) });
  persistRecord(store, 'flags', report);
}
