/** Declared here instead of through expo-router/entry, so that every entry point gets the same routes. */
export const routeContext = require.context("./app");
