import { fireEvent, screen } from '@testing-library/react-native';

import { listProjects } from '@/lib/queries/projects';
import { createTestProject, readLastAuditEntry, setProjectStatus } from '@/test/factories/store';
import {
  confirmOperator,
  fillField,
  pressButton,
  renderApp,
  renderProject,
  TABLET_SIZE,
} from '@/test/support/renderApp';

async function chooseProjectAction(label) {
  await pressButton('Actions for Floor 3 refresh');
  await pressButton(label);
}

describe('project editor', () => {
  it('opens the home of a new project', async () => {
    await renderApp();
    await pressButton('Create project');
    await fillField('Project name', 'Clinic closet');
    await fillField('Operator', 'Day shift');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Clinic closet' })).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderApp();
    await pressButton('Create project');
    await fillField('Project name', '   ');

    await pressButton('Save');

    expect(await screen.findByText('Enter a project name.')).toBeOnTheScreen();
  });

  it('asks before discarding what was typed', async () => {
    await renderApp();
    await pressButton('Create project');
    await fillField('Project name', 'Clinic closet');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Clinic closet');
  });
});

describe('projects list', () => {
  it('shows the window start on the card of a signed-off project', async () => {
    const context = await createTestProject({ windowStart: '2027-01-10T06:00:00.000Z' });
    await setProjectStatus(context, 'signed_off');

    await renderApp(context, { size: TABLET_SIZE });

    expect(await screen.findByLabelText('Window: 10 Jan 06:00')).toBeOnTheScreen();
  });

  it('keeps a project when the typed name does not match', async () => {
    const context = await renderApp(await createTestProject());
    await chooseProjectAction('Delete');
    await fillField('Project name', 'Floor 3');

    await pressButton('Delete project');

    expect(await screen.findByText('The name does not match.')).toBeOnTheScreen();
    expect(await listProjects(context.database)).toHaveLength(1);
  });

  it('deletes a project once its name is typed', async () => {
    await renderApp(await createTestProject());
    await chooseProjectAction('Delete');
    await fillField('Project name', 'Floor 3 refresh');

    await pressButton('Delete project');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('lists an empty duplicate', async () => {
    await renderApp(await createTestProject());

    await chooseProjectAction('Duplicate as empty');

    expect(await screen.findByText('Floor 3 refresh (copy)')).toBeOnTheScreen();
  });

  it('moves an archived project to the Archived list', async () => {
    await renderApp(await createTestProject());
    await chooseProjectAction('Archive');
    await confirmOperator();

    await fireEvent.press(await screen.findByRole('radio', { name: 'Archived 1' }));

    expect(await screen.findByText('Floor 3 refresh')).toBeOnTheScreen();
  });
});

describe('operator prompt', () => {
  it('records the confirmed name in the audit entry', async () => {
    const context = await renderApp(await createTestProject());
    await chooseProjectAction('Archive');
    await fillField('Operator', 'Relief crew');

    await pressButton('Continue');

    await screen.findByText('Archived Floor 3 refresh');
    expect(await readLastAuditEntry(context)).toMatchObject({ operator: 'Relief crew' });
  });

  it('is not shown again for the second write of a launch', async () => {
    const context = await renderApp(await createTestProject());
    await chooseProjectAction('Archive');
    await confirmOperator();
    await fireEvent.press(await screen.findByRole('radio', { name: 'Archived 1' }));

    await chooseProjectAction('Restore');

    await screen.findByText('Restored Floor 3 refresh');
    expect(await readLastAuditEntry(context)).toMatchObject({ action: 'restore' });
  });

  it('changes the operator from the drawer', async () => {
    await renderProject(await createTestProject(), 'Home', { size: TABLET_SIZE });
    await pressButton('Change operator: Night shift');
    await fillField('Operator', 'Relief crew');

    await pressButton('Continue');

    expect(await screen.findByLabelText('Change operator: Relief crew')).toBeOnTheScreen();
  });

  it('writes nothing when canceled', async () => {
    const context = await renderApp(await createTestProject());
    await chooseProjectAction('Archive');
    await screen.findByText('Who is working?');

    await pressButton('Cancel');

    expect(await readLastAuditEntry(context)).toMatchObject({ action: 'create' });
  });
});
