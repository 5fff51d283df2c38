import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigation, useSubmit } from 'react-router';

import { SIGN_OUT_PATH } from './session-actions';
import { Button } from '../components/button';

export function SignOutButton(): ReactNode {
  const submit = useSubmit();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon={LogOut}
      isBusy={navigation.state === 'submitting'}
      onClick={() => void submit(null, { method: 'post', action: SIGN_OUT_PATH })}
    >
      Sign out
    </Button>
  );
}
