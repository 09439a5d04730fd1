export interface Watcher {
  restartWatcher?: () => void;
  stopWatcher: () => void;
}

/** Shares one watcher per key among all the screens that ask for it. */
export function createWatcherRegistry() {
  const registrations = new Map<string, { watcher: Watcher; references: Set<symbol> }>();
  let isStopped = false;

  return {
    /** Returns the function that releases the watcher. The last release stops it. */
    acquireWatcher: (key: string, startWatcher: () => Watcher): (() => void) => {
      if (isStopped) return () => {};
      const reference = Symbol(key);
      const { watcher, references } = registrations.get(key) ?? {
        watcher: startWatcher(),
        references: new Set(),
      };
      registrations.set(key, { watcher, references: references.add(reference) });
      return () => {
        if (!references.delete(reference) || references.size > 0) return;
        registrations.delete(key);
        watcher.stopWatcher();
      };
    },
    restartWatchers: () => registrations.forEach(({ watcher }) => watcher.restartWatcher?.()),
    stopWatchers: () => {
      isStopped = true;
      registrations.forEach(({ watcher }) => watcher.stopWatcher());
      registrations.clear();
    },
  };
}
