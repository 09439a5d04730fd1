import { createEmitter } from "../utils/emitter";
import type { SyncNotice } from "../views";

export function createNotices() {
  const emitter = createEmitter<SyncNotice>();
  const undeliveredNotices: SyncNotice[] = [];
  return {
    raiseNotice: (notice: SyncNotice) => {
      if (emitter.hasListeners()) emitter.emitEvent(notice);
      else undeliveredNotices.push(notice);
    },
    addNoticeListener: (listener: (notice: SyncNotice) => void) => {
      const removeListener = emitter.addListener(listener);
      for (const notice of undeliveredNotices.splice(0)) listener(notice);
      return removeListener;
    },
  };
}
