import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import BenefitList from './BenefitList';
import ProductList from './ProductList';
import { describeUpgradeReason, OUTCOME_NOTICES } from './upgradeText';
import { findProduct, PRODUCT_IDS } from '../../config/products';
import { useEntitlement, useStores } from '../../context/StoresContext';
import { canBuyProduct } from '../../domain/entitlement';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useTask } from '../../hooks/useTask';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import LoadingState from '../LoadingState';
import Notice from '../Notice';
import Sheet from '../sheets/Sheet';

const getStoreErrorMessage = () => OUTCOME_NOTICES.unavailable.title;

const OfferSheet = ({ reason, onClose }) => {
  const { entitlementStore } = useStores();
  const entitlement = useEntitlement();
  const { value: allProducts, error, retryLoad } = useAsyncValue(entitlementStore.loadProducts);
  const { runTask, isRunning } = useTask(getStoreErrorMessage);
  const [chosenId, setChosenId] = useState(PRODUCT_IDS.yearly);
  const [outcome, setOutcome] = useState(null);

  const products =
    allProducts?.filter(({ id }) => canBuyProduct(entitlement, findProduct(id))) ?? [];
  const selectedProduct = products.find(({ id }) => id === chosenId) ?? products[0];
  const notice = OUTCOME_NOTICES[outcome ?? (error && 'unavailable')];
  useAnnouncement(notice?.title);

  const runStoreCall = (callStore) =>
    runTask(async () => {
      setOutcome(null);
      setOutcome(await callStore());
    });

  const handleRetry = () => {
    setOutcome(null);
    retryLoad();
  };

  // Buy scrolls with the prices, so that nobody can press it without having seen them.
  return (
    <Sheet title="Petbrief Pro" onClose={onClose}>
      <AppText variant="small" color="secondaryText">
        {describeUpgradeReason(reason, entitlement)}
      </AppText>
      <BenefitList />
      {!allProducts && !error && <LoadingState label="Loading prices" />}
      {selectedProduct && (
        <ProductList products={products} selectedProduct={selectedProduct} onSelect={setChosenId} />
      )}
      <View style={styles.actions}>
        {notice && <Notice {...notice} />}
        {error ? (
          <Button label="Try again" onPress={handleRetry} />
        ) : (
          <Button
            label="Buy"
            disabled={!selectedProduct}
            isBusy={isRunning}
            onPress={() => runStoreCall(() => entitlementStore.purchaseProduct(selectedProduct.id))}
          />
        )}
        <View style={styles.links}>
          <Button
            label="Restore purchases"
            variant="text"
            onPress={() => runStoreCall(entitlementStore.restorePurchases)}
          />
          <Button
            label="Manage subscription"
            variant="text"
            onPress={() => runTask(entitlementStore.openManageSubscription)}
          />
        </View>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});

export default OfferSheet;
