import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import TemplateCard from '../components/templates/TemplateCard';
import { useTemplateRows } from '../context/StoresContext';
import { useFeature } from '../hooks/useFeature';
import { contentColumn, spacing } from '../styles/theme';

const TemplateList = () => {
  const templates = useTemplateRows();
  const { isLocked, requestAccess } = useFeature('templates');
  const insets = useSafeAreaInsets();

  if (isLocked) {
    return (
      <EmptyState
        illustration="template"
        title="Templates are part of Pro"
        message={
          templates.length > 0
            ? 'Your templates are kept safe, and come back when you upgrade.'
            : 'Enter your household once, and start every trip from it.'
        }
      >
        <Button label="Upgrade" onPress={requestAccess} />
      </EmptyState>
    );
  }
  if (templates.length === 0) {
    return (
      <EmptyState
        illustration="template"
        title="Save any packet as a template"
        message="Open a packet’s menu and choose Save as template. Your next trip starts from it."
      />
    );
  }
  return (
    <FlatList
      data={templates}
      renderItem={({ item }) => <TemplateCard template={item} />}
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.xl }]}
    />
  );
};

const TemplatesScreen = () => (
  <Screen header={<ScreenHeader title="Templates" />}>
    <TemplateList />
  </Screen>
);

const styles = StyleSheet.create({
  list: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
});

export default TemplatesScreen;
