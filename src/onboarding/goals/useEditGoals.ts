import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from 'hooks/useToast';
import { useAppNavigation } from 'navigation/useAppNavigation';

import { useGoalForm } from './useGoalForm';

/** Goes back after a save. With unsaved changes, every way of leaving asks first. */
export function useEditGoals() {
  const { t } = useTranslation('goals');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const form = useGoalForm(() => {
    showToast({ message: t('edit.saved'), tone: 'success' });
    setIsSaved(true);
  });

  usePreventRemove(form.isDirty && !isSaved, ({ data }) =>
    setLeaveAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function confirmDiscard() {
    setLeaveAction(null);
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }

  return {
    form,
    isConfirmingDiscard: leaveAction !== null,
    confirmDiscard,
    cancelDiscard: () => setLeaveAction(null),
  };
}
