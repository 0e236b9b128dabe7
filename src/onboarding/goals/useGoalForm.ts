import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { type Goal, goalSchema } from 'domain/goal';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';

const resolver = zodResolver(goalSchema);

export function useGoalForm(onSaved?: () => void) {
  const savedGoal = useAccountState(state => state.goal);
  const actions = useAccountActions();
  const { runMutation, isPending } = useMutation();
  const scrollRef = useRef<ScrollView>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: savedGoal ?? { scenarios: [] },
  });

  async function saveGoal(goal: Goal) {
    const result = await runMutation(() => actions.saveGoal(goal));
    if (result.status === 'succeeded') {
      onSaved?.();
    }
  }

  function scrollToError(errors: FieldErrors<Goal>) {
    if (errors.scenarios) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  return {
    control,
    scrollRef,
    isDirty: formState.isDirty,
    isSaving: isPending,
    submitForm: handleSubmit(saveGoal, scrollToError),
  };
}
