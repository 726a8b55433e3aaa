import type {
  LocalNotification,
  NotificationScheduler,
  NotificationTarget,
} from '@/services/services';

import type { DevOptions } from '../options';

const BANNER_DURATION_MS = 5000;
/** `setTimeout` fires immediately when its delay exceeds a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 8px; left: 50%; transform: translateX(-50%);
  width: min(360px, 100vw - 144px); padding: 10px 14px; border: 0; border-radius: 14px;
  background: #f2f2f7; color: #111; box-shadow: 0 6px 24px #0006; cursor: pointer;
  font: 13px/1.35 system-ui, sans-serif; text-align: left; white-space: pre-line;`;

/** Shows each notification as a banner outside the app's view tree. A reload drops them. */
export function createNotificationScheduler({ denied }: DevOptions): NotificationScheduler {
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  const entries = new Map<string, { banner: HTMLElement; timeoutId: number }>();

  function removeEntry(id: string): void {
    clearTimeout(entries.get(id)?.timeoutId);
    entries.get(id)?.banner.remove();
    entries.delete(id);
  }

  function addEntry({ id, title, body, target, deliverAt }: LocalNotification): void {
    const banner = document.createElement('button');
    banner.dataset.testid = 'notification';
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${body}`;
    banner.addEventListener('click', () => {
      removeEntry(id);
      tapListeners.forEach((listener) => listener(target));
    });

    const delayMs = deliverAt === null ? 0 : Math.min(deliverAt - Date.now(), MAX_TIMEOUT_MS);
    const timeoutId = window.setTimeout(() => {
      document.body.append(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    }, delayMs);
    entries.set(id, { banner, timeoutId });
  }

  return {
    setChannelName: () => Promise.resolve(),
    schedule(notification) {
      removeEntry(notification.id);
      if (!denied.includes('notifications')) addEntry(notification);
      return Promise.resolve();
    },
    cancel(id) {
      removeEntry(id);
      return Promise.resolve();
    },
    cancelAll() {
      [...entries.keys()].forEach(removeEntry);
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
