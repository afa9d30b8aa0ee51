import { useState } from 'react';
import { View } from 'react-native';

import Sheet from './Sheet';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ProBadge from '../ProBadge';

/** Opens a sheet of actions: { label, icon, isLocked, isDestructive, onPress }. Falsy ones are skipped. */
const MenuButton = ({ title, label = `Options for ${title}`, actions, onBeforeOpen }) => {
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = async () => setIsOpen(!onBeforeOpen || (await onBeforeOpen()));

  const handleAction = (action) => {
    setIsOpen(false);
    action.onPress();
  };

  return (
    <>
      <IconButton icon="dots-vertical" label={label} size={22} onPress={handleOpen} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View>
            {actions.filter(Boolean).map((action) => (
              <ListRow
                key={action.label}
                aria-label={action.label}
                isLocked={action.isLocked}
                title={action.label}
                titleColor={action.isDestructive ? 'error' : 'text'}
                leading={
                  <Icon
                    name={action.icon}
                    size={24}
                    color={action.isDestructive ? 'error' : 'primary'}
                  />
                }
                trailing={action.isLocked && <ProBadge />}
                onPress={() => handleAction(action)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};

export default MenuButton;
