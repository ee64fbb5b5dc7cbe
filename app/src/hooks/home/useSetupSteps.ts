import { useNavigation } from '@react-navigation/native';
import { useQuery } from '../useQuery';
import { useIsOwner, useStore } from '../useSession';

export interface SetupStep {
  name: 'product' | 'payment' | 'channel' | 'broadcast';
  isDone: boolean;
  open: () => void;
}

/** What a store needs before its first sale, limited to the steps that the user's role can take. */
export function useSetupSteps(): SetupStep[] {
  const navigation = useNavigation();
  const store = useStore();
  const isOwner = useIsOwner();
  const products = useQuery({ collection: 'products', limit: 1 }).documents;
  const broadcasts = useQuery({ collection: 'broadcasts', limit: 1 }).documents;
  const channels = useQuery({ collection: 'channels' }).documents;

  const ownerSteps: SetupStep[] = [
    {
      name: 'payment',
      isDone: store.bank_account !== null || store.card_payment_url !== null,
      open: () => navigation.navigate('PaymentSettings'),
    },
    {
      name: 'channel',
      isDone: channels.some(({ kind, status }) => kind !== 'store' && status === 'connected'),
      open: () => navigation.navigate('Channels'),
    },
  ];
  return [
    { name: 'product', isDone: products.length > 0, open: () => navigation.navigate('ProductForm') },
    ...(isOwner ? ownerSteps : []),
    { name: 'broadcast', isDone: broadcasts.length > 0, open: () => navigation.navigate('BroadcastForm') },
  ];
}
