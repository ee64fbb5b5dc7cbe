import type { RootStackParams } from './routes';

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
