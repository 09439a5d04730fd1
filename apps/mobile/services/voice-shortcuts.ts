export interface VoiceShortcuts {
  /**
   * Adds or renames the group's shortcut. `isUserAction` is true for a game started in the app's
   * own UI, the only kind of start that may be donated to the assistant.
   */
  register: (groupId: string, name: string, isUserAction?: boolean) => Promise<void>;
  remove: (groupId: string) => Promise<void>;
  /** Android only: asks the launcher to pin the shortcut. Resolves to false if it cannot. */
  requestPin?: (groupId: string, name: string) => Promise<boolean>;
}
