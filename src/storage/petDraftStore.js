const DRAFT_KEY = 'petFormDraft';

/** Keeps the pet form while the camera is open, because Android can kill the app meanwhile. */
export const createPetDraftStore = ({ keyValueStore }) => ({
  saveDraft: (draft) => keyValueStore.setItem(DRAFT_KEY, JSON.stringify(draft)),
  readDraft: async () => JSON.parse(await keyValueStore.getItem(DRAFT_KEY)),
  deleteDraft: () => keyValueStore.removeItem(DRAFT_KEY),
});
