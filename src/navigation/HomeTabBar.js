import { View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useStyles } from '../hooks/useStyles';
import { contentColumn, radii, spacing } from '../styles/theme';

const TAB_ICONS = { Active: 'paw', Archived: 'archive-outline', Settings: 'cog-outline' };

const HomeTabBar = ({ state, navigation, insets }) => {
  const styles = useStyles(createStyles);

  const handlePress = (route) => {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={index === state.index}
            style={styles.tab}
            onPress={() => handlePress(route)}
          >
            <View style={[styles.indicator, index === state.index && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[route.name]} size={24} color="onTabBar" />
            </View>
            <AppText variant="captionStrong" color="onTabBar" maxFontSizeMultiplier={1.5}>
              {route.name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const createStyles = (colors) => ({
  bar: { backgroundColor: colors.tabBar },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 64,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
  selectedIndicator: { backgroundColor: colors.tabIndicator },
});

export default HomeTabBar;
