import { insertPlan } from './records';
import { createTestProject, readRows, setProjectStatus } from './store';

/** Creates a project in cutover with the mappings of `insertPlan`. */
export async function createTestCutover(states, projectFields = {}) {
  const context = await createTestProject(projectFields);
  const plan = await insertPlan(context, states);
  await setProjectStatus(context, 'in_cutover');
  return { context, ...plan, mappingIds: plan.mappings.map((mapping) => mapping.id) };
}

/** Returns the `state` of each row of `table`, in insertion order. */
export async function readStates(context, table) {
  return (await readRows(context, table)).map((row) => row.state);
}
