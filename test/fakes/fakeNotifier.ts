import { createEmitter } from '../../dev/createEmitter';
import type { NotificationPermission } from '../../src/services/types';

export function createFakeNotifier() {
  const taps = createEmitter();
  const notifier = {
    scheduled: new Map<string, { date: Date; title: string; body: string; repeat: boolean }>(),
    permission: 'undetermined' as NotificationPermission,
    /** What the user answers when the system asks for permission. */
    promptAnswer: 'granted' as NotificationPermission,
    requestCount: 0,
    setChannelName: async () => undefined,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.requestCount += 1;
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },
    async schedule(id: string, date: Date, title: string, body: string, repeat = false) {
      notifier.scheduled.set(id, { date, title, body, repeat });
    },
    async cancel(id: string) {
      notifier.scheduled.delete(id);
    },
    onOpen: taps.subscribe,
    /** Delivers a scheduled notification and taps it. */
    fireNotification(id: string) {
      const notification = notifier.scheduled.get(id);
      if (!notification) throw new Error(`No notification is scheduled with id ${id}`);
      if (!notification.repeat) notifier.scheduled.delete(id);
      taps.emit();
    },
  };
  return notifier;
}
