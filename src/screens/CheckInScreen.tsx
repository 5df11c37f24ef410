import { BodyStep } from '../components/check-in/BodyStep';
import { FeelingStep } from '../components/check-in/FeelingStep';
import { NeedStep } from '../components/check-in/NeedStep';
import { StepTransition } from '../components/check-in/StepTransition';
import { Button } from '../components/common/Button';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { Screen } from '../components/common/Screen';
import { ScreenFooter, ScreenHeader } from '../components/common/ScreenSections';
import { StepIndicator } from '../components/common/StepIndicator';
import { CHECK_IN_STEPS, useCheckInForm } from '../hooks/useCheckInForm';

export function CheckInScreen() {
  const form = useCheckInForm();
  const { draft, updateDraft, stepIndex } = form;
  const step = CHECK_IN_STEPS[stepIndex];

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader backAction={step === 'feeling' ? 'close' : 'back'} />
      <StepTransition key={step} direction={form.stepDirection}>
        {step === 'feeling' && <FeelingStep feelings={draft.feelings} note={draft.note} onChange={updateDraft} />}
        {step === 'body' && (
          <BodyStep bodyAreas={draft.bodyAreas} onChange={(bodyAreas) => updateDraft({ bodyAreas })} />
        )}
        {step === 'need' && <NeedStep selectedNeed={draft.need} onChange={(need) => updateDraft({ need })} />}
      </StepTransition>
      <ScreenFooter>
        <StepIndicator stepCount={CHECK_IN_STEPS.length} stepIndex={stepIndex} />
        {step === 'need' ? (
          <Button label="Make my picture" isDisabled={!form.isStepComplete} onPress={form.submitAnswers} />
        ) : (
          <Button label="Next" isDisabled={!form.isStepComplete} onPress={form.showNextStep} />
        )}
      </ScreenFooter>
      {form.isConfirmingExit && (
        <ConfirmDialog
          title="Leave this check-in?"
          message="Your answers so far won't be kept."
          cancelLabel="Keep going"
          confirmLabel="Leave"
          onCancel={form.cancelExit}
          onConfirm={form.confirmExit}
        />
      )}
    </Screen>
  );
}
