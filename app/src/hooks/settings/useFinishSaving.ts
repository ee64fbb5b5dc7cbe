import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/common';
import { useStrings } from '../useStrings';

/** Returns the last step of a settings form's submit: confirm, and go back unless the seller already has. */
export function useFinishSaving(): () => void {
  const navigation = useNavigation();
  const { common } = useStrings();
  return () => {
    showToast(common.saved);
    if (navigation.isFocused()) navigation.goBack();
  };
}
