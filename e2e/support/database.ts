import { userInfo } from "node:os";

import pg from "pg";

import { getTestDatabaseUrl } from "./environment";

// Like libpq, connect as the system user if the address names none.
pg.defaults.user = userInfo().username;

/** Returns the account's review logs that were not undone, oldest first. The API has no route for them. */
export async function listReviewLogs(userId: string) {
  const client = new pg.Client(getTestDatabaseUrl());
  await client.connect();
  try {
    const { rows } = await client.query(
      `SELECT review_logs.* FROM review_logs
       JOIN cards ON cards.id = card_id
       JOIN saved_words ON saved_words.id = saved_word_id
       WHERE saved_words.user_id = $1 AND review_logs.deleted_at IS NULL
       ORDER BY reviewed_at`,
      [userId],
    );
    return rows;
  } finally {
    await client.end();
  }
}
