import type { PostgresPool, PostgresPoolClient } from "kysely";
import type { Pool, PoolClient } from "pg";

/**
 * Adapts `pool` so that each connection prepares a statement once. Kysely sends unnamed
 * statements, and planning those costs PostgreSQL more than running them.
 */
export function createPreparingPool(pool: Pool): PostgresPool {
  const statementNames = new Map<string, string>();
  // Kysely recognizes a connection by the identity of its client.
  const adapters = new WeakMap<PoolClient, PostgresPoolClient>();

  function getStatementName(text: string): string {
    const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
    statementNames.set(text, name);
    return name;
  }

  function createAdapter(client: PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ name: getStatementName(text), text, values });
    // The cast drops the overload for cursors, which the dialect is not configured to use.
    return { query: query as PostgresPoolClient["query"], release: () => client.release() };
  }

  return {
    async connect() {
      const client = await pool.connect();
      const adapter = adapters.get(client) ?? createAdapter(client);
      adapters.set(client, adapter);
      return adapter;
    },
    end: () => pool.end(),
  };
}
