import { useIsFocused } from '@react-navigation/native';

import { FormHostProvider } from '../../context/FormHostContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import PacketEditor from '../forms/PacketEditor';

const EditorPane = ({ packet, target, formHost }) => {
  useAndroidBack(formHost.closeForm, useIsFocused());

  return (
    <FormHostProvider host={formHost}>
      <PacketEditor packet={packet} target={target} />
    </FormHostProvider>
  );
};

export default EditorPane;
