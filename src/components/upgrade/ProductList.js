import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const PERIOD_TERMS = {
  month: 'Renews every month',
  year: 'Renews every year',
  lifetime: 'Pay once',
};

const describeRenewal = ({ period, priceString }) =>
  period === 'lifetime'
    ? `One payment of ${priceString} through your store account. Nothing renews.`
    : `Renews at ${priceString} a ${period} until you cancel in your store account, at least 24 hours before it renews.`;

const ProductList = ({ products, selectedProduct, onSelect }) => {
  const styles = useStyles(createStyles);

  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.list}>
        {products.map(({ id, title, period, priceString }) => {
          const terms = PERIOD_TERMS[period];
          const isSelected = id === selectedProduct.id;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${title}, ${priceString}, ${terms}`}
              style={[styles.product, isSelected && styles.selectedProduct]}
              onPress={() => onSelect(id)}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={22}
                color="primary"
              />
              <View style={styles.description}>
                <View style={styles.names}>
                  <AppText variant="bodyStrong">{title}</AppText>
                  <AppText variant="caption" color="secondaryText">
                    {terms}
                  </AppText>
                </View>
                <AppText variant="subtitle" color="heading">
                  {priceString}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="secondaryText">
        {describeRenewal(selectedProduct)}
      </AppText>
    </>
  );
};

const createStyles = (colors) => ({
  list: { gap: spacing.sm, marginTop: spacing.xs },
  product: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selectedProduct: {
    borderWidth: 2,
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderColor: colors.primary,
    backgroundColor: colors.successContainer,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  names: { flexShrink: 1 },
});

export default ProductList;
