import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CodeRefusal } from 'domain/api';
import { CODE_LENGTH, codeSchema } from 'domain/signIn';
import { useAppActions } from 'hooks/useAppStore';
import { useMutation } from 'hooks/useMutation';
import { useServices } from 'hooks/useServices';
import { useToast } from 'hooks/useToast';
import type { StackParamList } from 'navigation/routes';

import { extractCodeDigits } from './codeDigits';
import type { RequestFailure } from './RequestFailureBanner';
import { calculateResendAt } from './resendTime';

const resolver = zodResolver(z.object({ code: codeSchema }));

export function useCodeEntry(params: StackParamList['CodeEntry']) {
  const { t } = useTranslation('auth');
  const { clock, device } = useServices();
  const actions = useAppActions();
  const showToast = useToast();
  const { runMutation } = useMutation();
  const [refusal, setRefusal] = useState<CodeRefusal | null>(null);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  const [resendAt, setResendAt] = useState(params.resendAt);
  const [isResending, setIsResending] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  const { field } = useController({ control, name: 'code' });

  const verifyCode = handleSubmit(async ({ code }) => {
    setFailure(null);
    await runMutation(async () => {
      const result = await actions.signIn(params.email, code);
      if (result.status === 'unreachable') {
        setFailure(result);
      } else if (result.status !== 'signed_in') {
        device.triggerHaptic('warning');
        setRefusal(result);
        field.onChange('');
      }
    });
  });

  function changeCode(text: string) {
    const code = extractCodeDigits(text, field.value);
    if (formState.isSubmitting || code === field.value) {
      return;
    }
    setRefusal(null);
    setFailure(null);
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      void verifyCode();
    }
  }

  async function resendCode() {
    setFailure(null);
    setIsResending(true);
    field.onChange('');
    const result = await actions.requestCode(params.email);
    setIsResending(false);
    if (result.status !== 'unreachable') {
      setResendAt(calculateResendAt(result, clock.now()));
    }
    if (result.status === 'unreachable' || result.status === 'rate_limited') {
      setFailure(result);
    } else {
      setRefusal(null);
      showToast({ message: t('code.resent'), tone: 'success' });
    }
  }

  return {
    code: field.value,
    refusal,
    failure,
    resendAt,
    isVerifying: formState.isSubmitting,
    isResending,
    /** A complete code remains only after a failure that was not a refusal. */
    canRetry: !formState.isSubmitting && field.value.length === CODE_LENGTH,
    changeCode,
    verifyCode,
    resendCode,
  };
}
