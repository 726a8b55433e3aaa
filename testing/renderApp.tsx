import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { VehicleDetails } from '@/domain/garage/vehicle';
import type { NotificationTarget } from '@/services/services';
import { saveSettings } from '@/services/storage/preferences';

import { createTestContext, type TestContext } from './createTestServices';
import { addVehicle } from './seed';

configure({ asyncUtilTimeout: 15_000 });

afterEach(() => jest.useRealTimers());

/** Longer than the handover between two sheets. */
const FLUSH_DURATION_MS = 40;
/** Tests set the date themselves, and the timers also run while a test awaits a service. */
const FAKE_TIMER_OPTIONS = {
  advanceTimers: true,
  doNotFake: ['Date', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
};
const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } },
  persist: () => {},
};

/** Lets pending queries and their renders finish. */
function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
}

export async function renderApp(context: TestContext) {
  await saveSettings(context.keyValueStorage, { ...context.settings, disclaimerAcceptedAt: 1 });
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);
  render(<App services={context} />);
  await screen.findByRole('heading', { name: 'Garage' });
  await flushUpdates();
}

/** Opens a report or a vehicle, as a tap on its notification does. */
export async function renderAppAt(context: TestContext, target: NotificationTarget) {
  await renderApp(context);
  act(() => context.notificationScheduler.emitTap(target));
  await flushUpdates();
}

export async function createContextWithVehicle(details?: Partial<VehicleDetails>) {
  const context = await createTestContext();
  return { context, vehicleId: await addVehicle(context, details) };
}

export async function pressControl(
  role: 'button' | 'radio' | 'tab' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  const controls = await screen.findAllByRole(role, { name, disabled: false, busy: false });
  fireEvent.press(controls.at(-1));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Jest has no layout engine. This gives every measured view the same size. */
export async function emitLayouts() {
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  act(() => views.forEach((view) => view.props.onLayout(LAYOUT_EVENT)));
  await flushUpdates();
}
