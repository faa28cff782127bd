import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/contexts/services-context';

import { FakeDevice } from './fake-device';

const appStateListeners = new Set();

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React commits at the end of each `act`, and one action causes a chain of queries, renders and effects. */
export async function flushUpdates() {
  for (let round = 0; round < 6; round++) await advanceTime(10);
}

export function mountApp(device, initialUrl = '/') {
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={device.services}>{children}</ServicesContext>,
  });
}

export async function launchApp(device = new FakeDevice(), initialUrl = '/') {
  mountApp(device, initialUrl);
  await flushUpdates();
  return device;
}

/** Discards everything that the app holds in memory. */
export async function restartApp(device) {
  screen.unmount();
  await launchApp(device);
}

export async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getField = (label) => screen.getByLabelText(label);
export const queryText = (text) => screen.queryByText(text);

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl('tab', name);
export const setAppState = (status) =>
  runAndFlush(() => appStateListeners.forEach((listener) => listener(status)));
export const setOnline = (device, isOnline) => runAndFlush(() => device.connectionListener(isOnline));
export const shareText = (device, text) => runAndFlush(() => device.shareListener(text));
