import { expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { advanceTimers, getButton, pressButton, startScenario, typeText } from './render-app';

test('a refused note shows the reason, and can be edited and sent again', async () => {
  const { backend, callRoute, scheduleShift, signInCaregiver } = await startScenario();
  await scheduleShift();
  await signInCaregiver();
  await pressButton('Not now');
  await pressButton(/Walter Osei/);
  await pressButton('Add note');
  await typeText('Note', 'Ate well.');
  backend.injectFault('validation_failed', { routeName: 'createNote' });
  await pressButton('Submit note');
  expect(screen.getByText('Your agency’s system didn’t accept this.')).toBeOnTheScreen();

  await pressButton('Edit and resend');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ate well.');
  await typeText('Note', 'Ate all of lunch.');
  await pressButton('Submit note');
  await advanceTimers();
  expect((await callRoute('listNotes', { query: {} })).items).toMatchObject([
    { text: 'Ate all of lunch.' },
  ]);
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('a refused clock-in is listed under Needs attention until it is discarded', async () => {
  const { backend, scheduleShift, signInCaregiver, reportLocation } = await startScenario();
  await scheduleShift();
  await signInCaregiver();
  await pressButton('Not now');
  backend.injectFault('clock_in_too_early', { routeName: 'createClockEvent' });
  await pressButton('Clock In');
  await reportLocation(50);

  await pressButton(/1 not sent/);
  await pressButton(/more than 15 minutes before the visit/);
  expect(getButton('Request correction')).toBeEnabled();
  await pressButton('Discard');
  await pressButton('Yes, delete it');
  expect(screen.getByText('Everything has been sent.')).toBeOnTheScreen();
});
