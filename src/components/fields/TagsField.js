import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import Input from './Input';
import { useField } from '../../hooks/useField';
import { toggleValue } from '../../utils/collections';
import { isBlank } from '../../utils/text';
import { appendTag } from '../../validation/packetForms';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const TagsField = () => {
  const { value: tags, onChange: setTags, error, frameRef, revealFrame } = useField('tags');
  const { value: tagText, onChange: setTagText } = useController({ name: 'tagText' }).field;

  const handleAdd = () => {
    setTags(appendTag(tags, tagText));
    setTagText('');
  };

  return (
    <FieldFrame
      ref={frameRef}
      label="Tags"
      hint="To find this packet later. Your sitter doesn’t see them."
      error={error}
    >
      <Input
        label="Tags"
        placeholder="e.g. weekend"
        value={tagText}
        isInvalid={Boolean(error)}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={isBlank(tagText) ? 'blurAndSubmit' : 'submit'}
        onChangeText={setTagText}
        onFocus={revealFrame}
        onSubmitEditing={handleAdd}
      />
      <ChipRow>
        {tags.map((tag, index) => (
          <Chip
            key={index}
            label={tag}
            aria-label={`Remove tag ${tag}`}
            variant="value"
            trailingIcon="close"
            onPress={() => setTags(toggleValue(tags, tag))}
          />
        ))}
        {!isBlank(tagText) && (
          <Chip label="Add tag" icon="plus" variant="dashed" onPress={handleAdd} />
        )}
      </ChipRow>
    </FieldFrame>
  );
};

export default TagsField;
