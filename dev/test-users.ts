/** The logins of the dev entry. Only the first has the demo group. */
export const TEST_USERS = [
  { subject: "test-user-1", displayName: "Test user 1" },
  { subject: "test-user-2", displayName: "Test user 2" },
  { subject: "test-user-3", displayName: "Test user 3" },
] as const;
