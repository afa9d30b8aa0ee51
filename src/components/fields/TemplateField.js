import ChoiceField from './ChoiceField';
import FieldFrame from './FieldFrame';
import { useTemplateRows } from '../../context/StoresContext';
import { useFeature } from '../../hooks/useFeature';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const LABEL = 'Start from';
const BLANK_OPTION = { value: '', label: 'A blank packet' };

const TemplateField = () => {
  const templates = useTemplateRows();
  const { isLocked, requestAccess } = useFeature('templates');

  if (isLocked) {
    return (
      <FieldFrame label={LABEL}>
        <ChipRow>
          <Chip label="A template" icon="bookmark-outline" isLocked onPress={requestAccess} />
        </ChipRow>
      </FieldFrame>
    );
  }

  const options = templates.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: 'bookmark-outline',
  }));
  return (
    <ChoiceField
      name="templateId"
      label={LABEL}
      options={[BLANK_OPTION, ...options]}
      hint={templates.length === 0 && 'Save any packet as a template, and it shows up here.'}
    />
  );
};

export default TemplateField;
