import { buildMedication, buildPet } from '../../../test/support/builders';
import { listWarningMessages } from '../../../test/support/summaryFixtures';

const listMessages = (...medicationFields) =>
  listWarningMessages({
    pets: [buildPet(), buildPet({ id: 'pet-2', name: 'Miso' })],
    medications: medicationFields.map((fields, index) =>
      buildMedication({ id: `medication-${index}`, ...fields }),
    ),
  });

describe('two records of a medication', () => {
  test('conflict at the same date and time, whatever the case of the name', () => {
    expect(listMessages({}, { name: 'carprofen ' })).toEqual([
      'Juniper’s Carprofen is listed more than once on Feb 5 – 7.',
    ]);
  });

  test('conflict at different times of one date when either has a date range', () => {
    expect(listMessages({}, { times: ['20:00'], startDate: '2027-02-07' })).toEqual([
      'Juniper’s Carprofen is listed more than once on Sun, Feb 7.',
    ]);
  });

  test.each([
    ['as a morning and an evening dose', {}, { times: ['20:00'] }],
    ['as adjoining steps of a taper', { endDate: '2027-02-05' }, { startDate: '2027-02-06' }],
    ['for different pets', {}, { petId: 'pet-2' }],
  ])('do not conflict %s', (condition, firstFields, secondFields) => {
    expect(listMessages(firstFields, secondFields)).toEqual([]);
  });
});

describe('a medication without doses', () => {
  test.each(['daily', 'asNeeded'])(
    'is not due when its %s course ended before the trip',
    (type) => {
      expect(listMessages({ recurrence: { type }, endDate: '2027-02-04' })).toEqual([
        'Juniper’s Carprofen is not due during this trip.',
      ]);
    },
  );

  test('is reported when it has no schedule', () => {
    expect(listMessages({ times: [], recurrence: undefined })).toEqual([
      'Juniper’s Carprofen has no schedule.',
    ]);
  });

  test('is accepted when it is given as needed', () => {
    expect(listMessages({ recurrence: { type: 'asNeeded' } })).toEqual([]);
  });

  test('is accepted while the trip lacks a date', () => {
    expect(listWarningMessages({ endDate: undefined, medications: [buildMedication()] })).toEqual(
      [],
    );
  });
});
