/** Every numeric limit of the product. Forms, the API and the importer all validate against these. */
export const LIMITS = {
  groupNameLength: 40,
  playerNameLength: 30,
  displayNameLength: 40,
  minPlayerCount: 2,
  maxPlayerCount: 20,
  maxGuestCount: 10,
  maxGamesPlayed: 99,
  maxDurationMin: 999 * 60 + 59,
  maxAmountCents: 999_999_999,
  minYear: 1970,
  maxYear: 2199,
  gamesPerGroup: 10_000,
  groupsPerUser: 100,
  membersPerGroup: 200,
  overwrittenResultsPerGame: 50,
  importFileBytes: 50 * 1024 * 1024,
} as const;
