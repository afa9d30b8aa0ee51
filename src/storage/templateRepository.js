import { createTemplate } from '../domain/templates';
import { assertCanUseFeature } from '../domain/tier';
import { templateSchema } from '../validation/packet';

const putTemplate = async (transaction, template) => {
  const validTemplate = templateSchema.parse(template);
  await transaction.putRecord('templates', validTemplate);
  return validTemplate;
};

export const createTemplateRepository = ({ store, crypto, clock }) => ({
  saveTemplate: (packetId, name, { tier }) =>
    store.runTransaction(async (transaction) => {
      assertCanUseFeature(tier, 'templates');
      const template = createTemplate(await transaction.readRecord('packets', packetId), name, {
        createUuid: crypto.createUuid,
        timestamp: clock.getNow().toISOString(),
      });
      return putTemplate(transaction, template);
    }),

  renameTemplate: (id, name) =>
    store.runTransaction(async (transaction) => {
      const template = await transaction.readRecord('templates', id);
      return putTemplate(transaction, { ...template, name });
    }),

  deleteTemplate: (id) =>
    store.runTransaction((transaction) => transaction.deleteRecord('templates', id)),
});
