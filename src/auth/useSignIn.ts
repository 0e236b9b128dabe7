import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { RequestCodeResponse } from 'domain/api';
import { emailSchema } from 'domain/signIn';
import { useAppActions } from 'hooks/useAppStore';
import { useServices } from 'hooks/useServices';
import { useAppNavigation } from 'navigation/useAppNavigation';

import type { RequestFailure } from './RequestFailureBanner';
import { calculateResendAt } from './resendTime';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function useSignIn() {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const actions = useAppActions();
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  function openCodeEntry(email: string, response: RequestCodeResponse) {
    navigation.navigate('CodeEntry', {
      email,
      resendAt: calculateResendAt(response, clock.now()),
    });
  }

  const requestCode = handleSubmit(async ({ email }) => {
    const result = await actions.requestCode(email);
    if (result.status === 'unreachable' || result.status === 'rate_limited') {
      setFailure(result);
    } else {
      setFailure(null);
      openCodeEntry(email, result);
    }
  });

  const enterExistingCode = handleSubmit(({ email }) => {
    if (failure?.status === 'rate_limited') {
      openCodeEntry(email, failure);
    }
  });

  function changeEmail(email: string) {
    setFailure(null);
    field.onChange(email);
  }

  return {
    email: field.value,
    inputRef: field.ref,
    isEmailInvalid: fieldState.invalid,
    isSending: formState.isSubmitting,
    failure,
    changeEmail,
    requestCode,
    enterExistingCode,
  };
}
