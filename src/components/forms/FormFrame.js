import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';

import FormObserver from './FormObserver';
import FormScrollView from './FormScrollView';
import PaneFooter from './PaneFooter';
import PaneHeader from './PaneHeader';
import { useFormHost } from '../../context/FormHostContext';
import { useTask } from '../../hooks/useTask';
import Button from '../Button';
import IconButton from '../IconButton';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

/**
 * Lays out a form as a whole screen or as a tablet pane, and runs its save.
 *
 * onSubmit(values) commits. onSaved(result) then leaves the form; by default it closes.
 * onDelete({ onDone }) adds a delete button. extraAction, a { label, icon, onSaved }, is a second
 * way to save that leads elsewhere. hasOtherChanges reports unsaved state outside the form's values.
 */
const FormFrame = ({
  form,
  title,
  submitLabel = 'Save',
  extraAction,
  hasOtherChanges = false,
  onSubmit,
  onSaved,
  onDelete,
  children,
}) => {
  const { isPane, setIsDirty, closeForm } = useFormHost();
  const { runTask, isRunning } = useTask();
  // The form still takes taps while it slides away.
  const isSavedRef = useRef(false);

  const saveForm = (leaveForm) =>
    runTask(
      form.handleSubmit(async (values) => {
        if (!isSavedRef.current) {
          const result = await onSubmit(values);
          isSavedRef.current = true;
          setIsDirty(false);
          leaveForm(result);
        }
      }),
    );

  const handleDeleted = () => {
    setIsDirty(false);
    closeForm();
  };

  const deleteButton = onDelete && (
    <IconButton
      icon="trash-can-outline"
      label="Delete"
      onPress={() => onDelete({ onDone: handleDeleted })}
    />
  );
  const submitButton = (
    <Button label={submitLabel} isBusy={isRunning} onPress={() => saveForm(onSaved ?? closeForm)} />
  );

  return (
    <FormProvider {...form}>
      <FormObserver hasOtherChanges={hasOtherChanges} />
      <Screen
        isNested={isPane}
        header={
          !isPane && <ScreenHeader title={title} actions={deleteButton} onClose={closeForm} />
        }
        footer={
          isPane ? <PaneFooter submitButton={submitButton} onCancel={closeForm} /> : submitButton
        }
      >
        <FormScrollView>
          {isPane && <PaneHeader title={title} actions={deleteButton} />}
          {children}
          {extraAction && (
            <Button
              label={extraAction.label}
              icon={extraAction.icon}
              variant="outlined"
              onPress={() => saveForm(extraAction.onSaved)}
            />
          )}
        </FormScrollView>
      </Screen>
    </FormProvider>
  );
};

export default FormFrame;
