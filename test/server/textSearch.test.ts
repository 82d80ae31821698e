import {eq, sql, type SQL} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {matchText} from '../../server/src/db/textSearch';
import {auditEntries} from '../../server/src/features/audit/audit.tables';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());

for (const [search, expected] of [
  ['RMAD', true],
  ['n', true],
  ['d', true],
  ['y', false],
  ['da', true],
  ['ry', false],
  ['rm', false],
  ['%', false],
  ['n_r', false],
] as const) {
  test(`"${search}" ${expected ? 'matches' : 'does not match'} "Narmada Dairy"`, async () => {
    const condition = matchText(sql`'Narmada Dairy'`, search);
    const {rows} = await server.db.execute(sql`select ${condition} as matches`);
    assert.equal(rows[0].matches, expected);
  });
}

/** With sequential scans disabled, the planner uses any index that can serve `condition`. */
function canUseSearchIndex(condition: SQL) {
  return server.app.dependencies.database.transaction(async db => {
    await db.execute(sql`set local enable_seqscan = off`);
    const {rows} = await db.execute(
      sql`explain select from ${auditEntries} where ${condition}`,
    );
    return JSON.stringify(rows).includes('audit_entries_search');
  });
}

test('a text search can use the trigram index', async () => {
  assert.equal(
    await canUseSearchIndex(matchText(auditEntries.label, 'dairy')),
    true,
  );
});

test('an equality cannot use the trigram index', async () => {
  assert.equal(await canUseSearchIndex(eq(auditEntries.label, 'dairy')), false);
});
