import { useNavigation } from '@react-navigation/native';

import { useTierGate } from './useTierGate';

/** Returns startNewPacket(templateId), which opens the New packet form if the limit allows it. */
export const useStartNewPacket = () => {
  const navigation = useNavigation();
  const { requestActiveSlots } = useTierGate();

  return async (templateId) => {
    if (await requestActiveSlots(1)) {
      navigation.navigate('NewPacket', { templateId });
    }
  };
};
