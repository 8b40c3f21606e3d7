import { rankTrip } from '@mennyi/pricing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App';
import * as header from './src/components/Header';
import { aDraft, cutShort, Phone } from './test/phone';

// The app as a phone renders it, for the failures and events that a browser can't bring about.

jest.mock('@mennyi/pricing', () => {
  const actual = jest.requireActual<{ rankTrip: typeof rankTrip }>('@mennyi/pricing');
  return { ...actual, rankTrip: jest.fn(actual.rankTrip) };
});

const SAVE_FAILED = /^Couldn't save this/;

let phone: Phone;

const settle = (): Promise<void> => act(() => jest.advanceTimersByTimeAsync(1_000));

async function launch(): Promise<void> {
  render(<App services={phone.services} />);
  await settle();
}

async function tap(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function openLink(url: string): Promise<void> {
  act(() => jest.mocked(Linking).addEventListener.mock.lastCall?.[1]({ url }));
  await settle();
}

function failWrites(): void {
  phone.storage.injectFaults(({ method }) => !method.startsWith('get') && 'fails');
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new Phone();
  await (await phone.launch()).journeys.actions.add(aDraft());
});

it('renders no other screen and prices nothing on a keystroke', async () => {
  await launch();
  for (const tab of ['Saved', 'Updates', 'Calculator']) {
    await tap(tab);
  }
  expect(rankTrip).toHaveBeenCalled();
  jest.mocked(rankTrip).mockClear();
  const headers = jest.spyOn(header, 'Header');

  fireEvent.changeText(screen.getByLabelText('Distance, km'), '12');
  await settle();
  expect(new Set(headers.mock.calls.map(([props]) => props.title))).toEqual(
    new Set(['Calculator']),
  );
  expect(rankTrip).not.toHaveBeenCalled();
  headers.mockRestore();
});

it('keeps the typed name when a save fails, and saves it at the next try', async () => {
  await launch();
  await tap('Save journey');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Commute');
  failWrites();
  await tap('Save');
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();

  phone.storage.mend();
  await tap('Save');
  await tap('Saved');
  expect(screen.getByText('Commute')).toBeOnTheScreen();
});

it('keeps a journey that could not be deleted', async () => {
  await launch();
  await tap('Saved');
  fireEvent(screen.getByText('Airport run'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await settle();
  failWrites();
  await tap('Delete');
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  await tap('Cancel');
  expect(screen.getByText('Airport run')).toBeOnTheScreen();
});

it('takes back a setting that could not be saved', async () => {
  await launch();
  await tap('Settings');
  failWrites();
  fireEvent(screen.getByLabelText('Round totals'), 'valueChange', true);
  await settle();
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  expect(screen.getByLabelText('Round totals')).not.toBeChecked();
});

it('stays on the old version when Apply fails, and offers Retry', async () => {
  await launch();
  phone.publish(2);
  await tap('Updates');
  await tap('Check now');
  failWrites();
  await tap('Apply');
  expect(screen.getByText("Couldn't install; still using version 1")).toBeOnTheScreen();

  phone.storage.mend();
  await tap('Retry');
  expect(screen.getByText('Version 2')).toBeOnTheScreen();
});

it('never shows unreadable journeys as none', async () => {
  phone.storage.injectFaults(({ key }) => key?.startsWith('journey:') === true && 'fails');
  await launch();
  await tap('Saved');
  expect(screen.getByText("Couldn't read saved journeys")).toBeOnTheScreen();

  phone.storage.mend();
  await tap('Retry');
  expect(screen.getByText('Airport run')).toBeOnTheScreen();
});

it('goes back to the loader when the list is damaged, with journeys whole', async () => {
  phone.alter('prices:list:1', cutShort);
  phone.offline = true;
  await launch();
  expect(screen.getByText(/^Price data needed/)).toBeOnTheScreen();

  phone.offline = false;
  await tap('Retry');
  await tap('Saved');
  expect(screen.getByText('Airport run')).toBeOnTheScreen();
});

it('keeps a link that arrives while the loader shows', async () => {
  phone = new Phone();
  phone.offline = true;
  await launch();
  await openLink('mennyi://trip?minutes=20&km=77');
  phone.offline = false;
  await tap('Retry');
  expect(screen.getByLabelText('Distance, km')).toHaveDisplayValue('77');
});

it('names its switches in the way that a phone reads', async () => {
  await launch();
  await tap('Settings');
  expect(screen.getByLabelText('Round totals')).toHaveProp('accessibilityLabel', 'Round totals');
});

it('asks before a link throws away an edit, and then fills in Calculator', async () => {
  await launch();
  await tap('Saved');
  await tap('Actions for Airport run');
  await tap('Edit');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Home');

  await openLink('mennyi://trip?minutes=20&km=77');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');

  await openLink('mennyi://trip?minutes=20&km=77');
  await tap('Discard');
  expect(screen.getByLabelText('Distance, km')).toHaveDisplayValue('77');

  fireEvent.changeText(screen.getByLabelText('Distance, km'), '8');
  await tap('Saved');
  await tap('Calculator');
  expect(screen.getByLabelText('Distance, km')).toHaveDisplayValue('8');
});

it.each([
  ['Calculate', "Couldn't calculate this trip", 'Edit trip'],
  ['Settings', 'Something went wrong', 'Back to Calculator'],
])('shows a way back from an unexpected error after %s', async (button, message, wayBack) => {
  await launch();
  const { Header } = header;
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const broken = jest.spyOn(header, 'Header').mockImplementation(props => {
    if (props.onBack) {
      throw new Error('Unexpected');
    }
    return Header(props);
  });
  await tap(button);
  expect(screen.getByText(message)).toBeOnTheScreen();

  broken.mockRestore();
  logged.mockRestore();
  await tap(wayBack);
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeEnabled();
});
