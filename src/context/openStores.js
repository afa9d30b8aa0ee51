import { createBackupService } from '../backup/backupService';
import { createEntitlementStore } from '../services/billing/entitlementStore';
import { createPacketRepository } from '../storage/packetRepository';
import { createPetDraftStore } from '../storage/petDraftStore';
import { createSettingsStore } from '../storage/settingsStore';
import { createStore } from '../storage/store';
import { createTemplateRepository } from '../storage/templateRepository';

const recoverPetDraft = async (petDraftStore, photoPicker) => {
  const draft = await petDraftStore.readDraft();
  if (!draft) {
    return null;
  }
  // The typed values are worth recovering even when the photo is not.
  const photo = await photoPicker.recoverPendingPhoto().catch(() => null);
  await petDraftStore.deleteDraft();
  return { ...draft, photo };
};

/** Builds the stateful parts of the app over the device services and reads their saved state. */
export const openStores = async (services) => {
  const { crypto, clock, photoPicker } = services;
  const store = createStore(services);
  const settingsStore = createSettingsStore(services);
  const entitlementStore = createEntitlementStore(services);
  const petDraftStore = createPetDraftStore(services);

  const [recoveredPetDraft] = await Promise.all([
    // An unreadable draft must not stop the launch.
    recoverPetDraft(petDraftStore, photoPicker).catch(() => null),
    store.loadState(),
    settingsStore.loadState(),
    entitlementStore.loadState(),
  ]);

  return {
    store,
    settingsStore,
    entitlementStore,
    petDraftStore,
    recoveredPetDraft,
    packetRepository: createPacketRepository({ store, crypto, clock }),
    templateRepository: createTemplateRepository({ store, crypto, clock }),
    backupService: createBackupService({ store, settingsStore, crypto, clock }),
  };
};
