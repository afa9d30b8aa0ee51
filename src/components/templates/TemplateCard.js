import { useState } from 'react';
import { StyleSheet } from 'react-native';

import TemplateNameSheet from './TemplateNameSheet';
import { usePrompts } from '../../context/PromptContext';
import { useStores } from '../../context/StoresContext';
import { useStartNewPacket } from '../../hooks/useStartNewPacket';
import { useTask } from '../../hooks/useTask';
import { spacing } from '../../styles/theme';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import PetAvatarStack from '../pets/PetAvatarStack';
import MenuButton from '../sheets/MenuButton';

const TemplateCard = ({ template: { id, name, pets } }) => {
  const { templateRepository } = useStores();
  const { requestConfirmation } = usePrompts();
  const { runTask } = useTask();
  const startNewPacket = useStartNewPacket();
  const [isRenaming, setIsRenaming] = useState(false);

  const handleDelete = () =>
    runTask(async () => {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${name}”?`,
        message: 'Packets made from this template stay as they are.',
        confirmLabel: 'Delete',
      });
      if (isConfirmed) {
        await templateRepository.deleteTemplate(id);
      }
    });

  const menuActions = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: handleDelete },
  ];

  return (
    <Card isList style={styles.card}>
      <ListRow
        title={name}
        details={[pets.map((pet) => pet.name).join(', ') || 'No pets']}
        leading={<PetAvatarStack pets={pets} />}
        actions={<MenuButton title={name} actions={menuActions} />}
        onPress={() => startNewPacket(id)}
      />
      <Button
        label="New packet from template"
        aria-label={`New packet from template ${name}`}
        variant="outlined"
        onPress={() => startNewPacket(id)}
      />
      {isRenaming && (
        <TemplateNameSheet
          title="Rename template"
          initialName={name}
          onSubmit={(newName) => templateRepository.renameTemplate(id, newName)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
});

export default TemplateCard;
