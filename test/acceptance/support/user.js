// What a user does. Controls are found as a screen reader finds them: by role and name.
import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, settleApp } from './app';
import { createPickedFile } from '../../../dev/fakes/fakeServices';
import { readSamplePacket } from '../../support/samples';

const TAPS_PER_PICKED_TIME = 4;

let tapCount = 0;

/** Returns how many taps performSteps makes. */
export const countTaps = async (performSteps) => {
  tapCount = 0;
  await performSteps();
  return tapCount;
};

const pressControl = async (role, name) => {
  tapCount += 1;
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
};

export const pressButtons = async (...names) => {
  for (const name of names) {
    await pressControl('button', name);
  }
};

export const pressRadio = (name) => pressControl('radio', name);
export const pressCheckbox = (name) => pressControl('checkbox', name);
export const pressSwitch = (name) => pressControl('switch', name);
export const pressTab = (name) => pressControl('tab', name);

export const doublePressButton = async (name) => {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();
};

export const longPressButton = async (name) => {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await settleApp();
};

export const fillFields = async (textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await settleApp();
};

/** Opens the picker behind buttonName and chooses an HH:mm time. */
export const pickTime = async (buttonName, time) => {
  await pressButtons(buttonName);
  await fillFields({ Time: time });
  await pressButtons('Done');
  tapCount += TAPS_PER_PICKED_TIME - 2;
};

export const pickTripDates = async (firstDay, lastDay) => {
  await pressButtons(/^Trip dates: /);
  await pressCheckbox(firstDay);
  await pressCheckbox(lastDay);
  await pressButtons('Done');
};

export const openPacket = (title) => pressButtons(new RegExp(`^${title},`));

/** Launches the app with one sample and opens its packet. Returns the services. */
export const openSample = async (sample, options) => {
  const services = await launchApp({ samples: [sample], ...options });
  await openPacket(readSamplePacket(sample).title);
  return services;
};

export const openBuiltPacket = async (packet, options) => {
  const services = await launchApp({ packets: [packet], ...options });
  await openPacket(packet.title);
  return services;
};

export const openBackupScreen = async () => {
  await pressTab('Settings');
  await pressButtons('Backup & Restore');
};

/** Presses buttonName and answers the file picker with bytes. */
export const pickFile = ({ documentPicker }, buttonName, bytes) => {
  documentPicker.pickFile.mockResolvedValueOnce(createPickedFile(bytes));
  return pressButtons(buttonName);
};

export const getPreviewHtml = () => screen.getByTestId('html-view').props.html;

export const getSharedPdf = ({ sharing }) => sharing.sharePdf.mock.lastCall[0].pdf;
