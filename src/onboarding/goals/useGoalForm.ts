import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { goalSchema } from 'domain/goal';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';

const resolver = zodResolver(goalSchema);

export function useGoalForm(onSaved?: () => void) {
  const savedGoal = useAccountState(state => state.goal);
  const actions = useAccountActions();
  const { runMutation, isPending } = useMutation();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: savedGoal ?? { scenarios: [] },
  });
  const values = useWatch({ control });

  const saveGoal = handleSubmit(async goal => {
    const result = await runMutation(() => actions.saveGoal(goal));
    if (result.status === 'succeeded') {
      onSaved?.();
    }
  });

  return {
    control,
    isValid: goalSchema.safeParse(values).success,
    hasScenario: Boolean(values.scenarios?.length),
    isSaving: isPending,
    saveGoal,
  };
}

export type GoalForm = ReturnType<typeof useGoalForm>;
