import FormFrame from './FormFrame';
import { upsertItems } from '../../domain/items';
import { ITEM_LABELS } from '../../domain/labels';
import { useDeleteItems } from '../../hooks/useDeleteItems';
import { useUpdatePacket } from '../../hooks/useUpdatePacket';

/** A FormFrame that adds, saves and deletes one item of the section that target.form names. */
const ItemFormFrame = ({ packet, item, target, ...frameProps }) => {
  const updatePacket = useUpdatePacket(packet.id);
  const deleteItems = useDeleteItems(packet);
  const { form: sectionKey, itemId } = target;

  return (
    <FormFrame
      title={`${itemId ? 'Edit' : 'Add'} ${ITEM_LABELS[sectionKey]}`}
      onSubmit={(values) => updatePacket((latest) => upsertItems(latest, sectionKey, [values]))}
      onDelete={itemId && ((options) => deleteItems(sectionKey, [item], options))}
      {...frameProps}
    />
  );
};

export default ItemFormFrame;
