import { containsAllWords } from '@/lib/database/predicates';
import { splitSearchWords } from '@/lib/rules/text';
import { createTestProject } from '@/test/factories/store';

it.each([
  ['SW-0042', '042', true],
  ['Desk 3-01', '01 DESK', true],
  ['Desk 3-01', 'desk 02', false],
  ['BÜRO Süd', 'büro SÜD', true],
  ['Серверная', 'СЕРВЕР', true],
  ['100% done', '0%', true],
  ['100 done', '0%', false],
  ['a-b', 'a_b', false],
  ['C:\\logs', ':\\l', true],
  ['É[1]*', 'é[1]*', true],
  ['É1', 'é?', false],
])('searching "%s" for "%s" matches: %s', async (name, query, isMatch) => {
  const { database } = await createTestProject({ name });

  const rows = await database
    .selectFrom('projects')
    .select('id')
    .where(containsAllWords(['name', 'site'], splitSearchWords(query)))
    .execute();

  expect(rows).toHaveLength(isMatch ? 1 : 0);
});
