import { screen } from '@testing-library/react-native';

import { launchApp } from './support/app';
import {
  fillFields,
  longPressButton,
  openSample,
  pressButtons,
  pressCheckbox,
} from './support/user';
import FieldFrame from '../../src/components/fields/FieldFrame';
import PetAvatarStack from '../../src/components/pets/PetAvatarStack';
import { buildPacket } from '../support/builders';

// Every field renders one FieldFrame and every card one PetAvatarStack, so their calls count renders.
jest.mock('../../src/components/fields/FieldFrame', () =>
  jest.fn(jest.requireActual('../../src/components/fields/FieldFrame').default),
);
jest.mock('../../src/components/pets/PetAvatarStack', () =>
  jest.fn(jest.requireActual('../../src/components/pets/PetAvatarStack').default),
);

test('a keystroke renders only its own field', async () => {
  await openSample('weekend');
  await pressButtons(/^Carprofen/);
  FieldFrame.mockClear();

  await fillFields({ Dose: '25 m' });

  expect(new Set(FieldFrame.mock.calls.map(([{ label }]) => label))).toEqual(new Set(['Dose']));
});

test('selecting one more card renders only that card', async () => {
  await launchApp({ samples: ['weekend', 'two-pets', 'reptiles'] });
  await longPressButton(/^Spring in Lisbon,/);
  PetAvatarStack.mockClear();

  await pressCheckbox(/^Weekend trip,/);

  expect(PetAvatarStack.mock.calls.map(([{ pets }]) => pets[0].name)).toEqual(['Juniper']);
});

test('a long list mounts only its first cards', async () => {
  const packets = Array.from({ length: 100 }, (_, index) => buildPacket({ id: `packet-${index}` }));

  await launchApp({ packets });

  expect(screen.getAllByText('Weekend trip')).toHaveLength(8);
});
