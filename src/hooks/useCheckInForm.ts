import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { EMPTY_DRAFT, getCompleteAnswers, isDraftEmpty, type CheckInDraft } from '../logic/check-in/draft';
import { submitCheckIn } from '../workflows/checkIn';

import { ROUTES } from './navigation';
import { useRuntime } from './useRuntime';

export const CHECK_IN_STEPS = ['feeling', 'body', 'need'] as const;

/** The last change of the step index; 0 before the first. */
export type StepDirection = -1 | 0 | 1;

export function useCheckInForm() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [stepIndex, setStepIndex] = useState(0);
  const [stepDirection, setStepDirection] = useState<StepDirection>(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  const answers = getCompleteAnswers(draft);
  const completionByStep = {
    feeling: draft.feelings.length > 0,
    body: draft.bodyAreas.length > 0,
    need: answers !== null,
  };

  function changeStep(direction: StepDirection) {
    Keyboard.dismiss();
    setStepIndex(stepIndex + direction);
    setStepDirection(direction);
  }

  // Both the header's button and Android's Back arrive here.
  usePreventRemove(!isSubmitted && !isDraftEmpty(draft), ({ data }) => {
    if (stepIndex > 0) {
      changeStep(-1);
    } else {
      setExitAction(data.action);
    }
  });

  // Navigating from an effect happens once however many times the button is tapped, and after the guard is lifted.
  useEffect(() => {
    if (isSubmitted) {
      router.replace(ROUTES.generating);
    }
  }, [isSubmitted]);

  function submitAnswers() {
    if (answers && !isSubmitted) {
      submitCheckIn(runtime, answers);
      setIsSubmitted(true);
    }
  }

  function confirmExit() {
    if (exitAction) {
      setExitAction(null);
      navigation.dispatch(exitAction);
    }
  }

  return {
    draft,
    stepIndex,
    stepDirection,
    isStepComplete: completionByStep[CHECK_IN_STEPS[stepIndex]],
    isConfirmingExit: exitAction !== null,
    updateDraft: (changes: Partial<CheckInDraft>) => setDraft((current) => ({ ...current, ...changes })),
    showNextStep: () => changeStep(1),
    submitAnswers,
    confirmExit,
    cancelExit: () => setExitAction(null),
  };
}
