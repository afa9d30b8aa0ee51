import { FormProvider } from 'react-hook-form';

import { useRecordForm } from '../../hooks/useRecordForm';
import { useTask } from '../../hooks/useTask';
import { templateNameFormSchema } from '../../validation/packetForms';
import Button from '../Button';
import TextField from '../fields/TextField';
import Sheet from '../sheets/Sheet';

const TemplateNameSheet = ({ title, hint, initialName, onSubmit, onClose }) => {
  const form = useRecordForm(templateNameFormSchema, { name: initialName });
  const { runTask, isRunning } = useTask();

  const handleSave = () =>
    runTask(
      form.handleSubmit(async ({ name }) => {
        await onSubmit(name);
        onClose();
      }),
    );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" isBusy={isRunning} onPress={handleSave} />}
    >
      <FormProvider {...form}>
        <TextField
          name="name"
          label="Template name"
          hint={hint}
          placeholder="e.g. Usual weekend"
          selectTextOnFocus
          onSubmitEditing={handleSave}
        />
      </FormProvider>
    </Sheet>
  );
};

export default TemplateNameSheet;
