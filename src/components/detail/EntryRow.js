import ListRow from '../ListRow';
import MenuButton from '../sheets/MenuButton';

/** One entry of a section. A tap edits it; its menu edits and deletes. */
const EntryRow = ({
  entry,
  extraControl,
  extraMenuAction,
  onOpenEditor,
  onDelete,
  ...rowProps
}) => {
  const scopeText = entry.items.length > 1 ? ` all ${entry.items.length}` : '';
  const handleEdit = () => onOpenEditor(entry.target);

  const menuActions = [
    { label: `Edit${scopeText}`, icon: 'pencil-outline', onPress: handleEdit },
    extraMenuAction,
    {
      label: `Delete${scopeText}`,
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onDelete(entry.items),
    },
  ];

  return (
    <ListRow
      title={entry.title}
      details={entry.details}
      onPress={handleEdit}
      actions={
        <>
          {extraControl}
          <MenuButton title={entry.title} actions={menuActions} />
        </>
      }
      {...rowProps}
    />
  );
};

export default EntryRow;
