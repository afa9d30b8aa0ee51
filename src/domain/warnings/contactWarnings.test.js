import { buildContact } from '../../../test/support/builders';
import { listWarnings } from '../../../test/support/summaryFixtures';

test.each([
  ['owner', 'vet'],
  ['vet', 'owner'],
])('with only the %s as a contact, offers to add the %s', (role, missingRole) => {
  const warnings = listWarnings({ contacts: [buildContact({ role })] });

  expect(warnings.map(({ target }) => target)).toEqual([
    { form: 'contacts', initialValues: { role: missingRole } },
  ]);
});
