import TextField from './TextField';

export const EMPTY_VET_AUTHORIZATION = { ownerName: '', sitterName: '', spendingLimit: '' };

const VetAuthorizationFields = () => (
  <>
    <TextField
      name="vetAuthorization.ownerName"
      label="Your name"
      placeholder="e.g. Dana Reyes"
      keyboard="name"
      nextName="vetAuthorization.sitterName"
    />
    <TextField
      name="vetAuthorization.sitterName"
      label="Sitter’s name"
      placeholder="e.g. Alex Kim"
      keyboard="name"
      nextName="vetAuthorization.spendingLimit"
    />
    <TextField
      name="vetAuthorization.spendingLimit"
      label="Spending limit"
      placeholder="e.g. $800"
      keyboard="exact"
    />
  </>
);

export default VetAuthorizationFields;
