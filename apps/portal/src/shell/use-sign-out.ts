import { useClient } from '@daily-routine/client/client-context';
import { useNavigate } from 'react-router';
import { showErrorToast } from '../components/toasts';

export function useSignOut(): () => Promise<void> {
  const { session } = useClient();
  const navigate = useNavigate();

  return async () => {
    try {
      await session.signOut();
    } catch {
      showErrorToast('You are still signed in. Check your internet connection, then try again.');
      return;
    }
    await navigate('/', { replace: true });
  };
}
