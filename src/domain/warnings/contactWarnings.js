const REQUIRED_CONTACTS = [
  { role: 'vet', type: 'missingVet', message: 'Add a vet, so your sitter knows whom to call.' },
  {
    role: 'owner',
    type: 'missingOwner',
    message: 'Add your own number, so your sitter can reach you.',
  },
];

export const listContactWarnings = ({ contacts }) =>
  REQUIRED_CONTACTS.filter(({ role }) => !contacts.some((contact) => contact.role === role)).map(
    ({ role, type, message }) => ({
      key: type,
      type,
      message,
      target: { form: 'contacts', initialValues: { role } },
    }),
  );
