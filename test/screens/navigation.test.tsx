import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { BackHandler, Platform } from 'react-native';

import { insertIssue, insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import {
  confirmOperator,
  fillField,
  pressButton,
  renderApp,
  renderProject,
} from '@/test/support/renderApp';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

afterEach(() => jest.restoreAllMocks());

describe('a double tap', () => {
  /** Delivers both taps before the next render, as a busy JavaScript thread does. */
  async function doubleTapButton(name) {
    const button = await screen.findByRole('button', { name });
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });
  }

  async function renderIssueList() {
    await insertIssue(context, { title: 'Bent latch' });
    await renderProject(context, 'Issues');
  }

  it('opens one dialog', async () => {
    await renderApp(context);
    await doubleTapButton('Actions for Floor 3 refresh');

    await pressButton('Cancel');

    expect(screen.queryByText('Duplicate as empty')).toBeNull();
  });

  it('opens one help topic', async () => {
    await renderApp(context);
    await pressButton('More actions');
    await pressButton('Help');
    await doubleTapButton(/^Port map, /);
    await screen.findByRole('heading', { name: 'Auto-map' });

    await pressButton('Back');

    expect(screen.queryByRole('heading', { name: 'Auto-map' })).toBeNull();
  });

  it('opens one screen', async () => {
    await renderIssueList();
    await doubleTapButton(/Bent latch/);
    await screen.findByRole('button', { name: 'Resolve' });

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Issues' })).toBeOnTheScreen();
  });

  it('closes one screen', async () => {
    await renderIssueList();
    await pressButton(/Bent latch/);
    await screen.findByRole('button', { name: 'Resolve' });

    await doubleTapButton('Back');

    expect(screen.getByRole('heading', { name: 'Issues' })).toBeOnTheScreen();
  });
});

describe('leaving a form during a slow save', () => {
  async function saveAndLeave() {
    await renderProject(context, 'Issues');
    await pressButton('Add issue');
    await fillField('Title', 'Bent latch');
    await pressButton('Add photo');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    // An open transaction holds the only connection.
    const blockingTransaction = await context.database.startTransaction().execute();
    await pressButton('Save');
    await confirmOperator();
    await pressButton('Back');
    await pressButton('Discard');
    await screen.findByRole('heading', { name: 'Issues' });
    await blockingTransaction.commit().execute();
  }

  it('closes no other screen when the save finishes', async () => {
    await saveAndLeave();

    await screen.findByRole('button', { name: /Bent latch/ });
    expect(screen.getByRole('heading', { name: 'Issues' })).toBeOnTheScreen();
  });

  it('still reports a failure', async () => {
    await sql`CREATE TRIGGER rejectIssues BEFORE INSERT ON issues
      BEGIN SELECT RAISE(ABORT, 'rejected'); END`.execute(context.database);

    await saveAndLeave();

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});

describe('Back on Android', () => {
  let addBackListener;

  async function pressAndroidBack() {
    await act(async () => addBackListener.mock.lastCall[1]());
  }

  beforeEach(async () => {
    await insertPlan(context, ['mapped']);
    await renderProject(context, 'PortMap');
    jest.replaceProperty(Platform, 'OS', 'android');
    addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('More actions');
  });

  it('closes a dialog', async () => {
    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Port map' })).toBeOnTheScreen();
    expect(screen.queryByText('Select ports')).toBeNull();
  });

  it('ends a selection', async () => {
    await pressButton('Select ports');

    await pressAndroidBack();

    expect(screen.queryByRole('button', { name: 'Stop selecting' })).toBeNull();
  });
});

it.each([
  [1024, 'Expand menu'],
  [1194, 'Collapse menu'],
])('opens Home in a window %i wide with a drawer that offers "%s"', async (width, name) => {
  await renderProject(context, 'Home', { size: { width, height: 768 } });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
