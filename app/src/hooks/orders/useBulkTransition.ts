import type { Order } from '@dangol/domain';
import { useState } from 'react';
import { showToast } from '../../components/common';
import { getErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { useCallSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';
import { transitionInBatches, type BulkOutcome } from './transitionInBatches';
import type { TargetState } from './useOrderActions';

export type BulkStep = { toState: TargetState } & (
  | { phase: 'preparing' }
  | { phase: 'confirming'; orders: Order[] }
  | { phase: 'running'; doneCount: number; totalCount: number }
  | { phase: 'reporting'; outcome: BulkOutcome }
);

export interface BulkTransition {
  step: BulkStep | null;
  /** Fixes the set of orders before asking, so that one that arrives meanwhile is not changed unseen. */
  start: (toState: TargetState, getOrders: () => Promise<Order[]>) => void;
  /** Runs the confirmed change, or the rest of an interrupted one. */
  run: () => void;
  close: () => void;
}

const EMPTY_OUTCOME: BulkOutcome = { changedCount: 0, refusals: [], interruption: null };

export function useBulkTransition(onFinished: () => void): BulkTransition {
  const callAction = useCallSellerAction();
  const strings = useStrings();
  const [step, setStep] = useState<BulkStep | null>(null);

  function prepareTransition(toState: TargetState, getOrders: () => Promise<Order[]>): void {
    const preparingStep: BulkStep = { toState, phase: 'preparing' };
    function finishPreparing(nextStep: BulkStep | null): void {
      setStep((currentStep) => (currentStep === preparingStep ? nextStep : currentStep));
    }
    setStep(preparingStep);
    getOrders().then(
      (orders) => finishPreparing({ toState, phase: 'confirming', orders }),
      (error: unknown) => {
        finishPreparing(null);
        showToast(getErrorMessage(strings, getErrorCode(error)), 'error');
      },
    );
  }

  async function transitionOrders(
    toState: TargetState,
    orders: Order[],
    earlierOutcome: BulkOutcome,
  ): Promise<void> {
    function showProgress(doneCount: number): void {
      setStep({ toState, phase: 'running', doneCount, totalCount: orders.length });
    }
    showProgress(0);
    const { changedCount, refusals, interruption } = await transitionInBatches(
      orders,
      toState,
      (input) => callAction('transitionOrders', input),
      showProgress,
    );
    const outcome = {
      changedCount: earlierOutcome.changedCount + changedCount,
      refusals: [...earlierOutcome.refusals, ...refusals],
      interruption,
    };
    onFinished();
    if (outcome.refusals.length > 0 || interruption) {
      setStep({ toState, phase: 'reporting', outcome });
    } else {
      setStep(null);
      showToast(strings.orders.bulk.results[toState](outcome.changedCount));
    }
  }

  function confirmTransition(): void {
    if (step?.phase === 'confirming') void transitionOrders(step.toState, step.orders, EMPTY_OUTCOME);
    if (step?.phase === 'reporting' && step.outcome.interruption) {
      void transitionOrders(step.toState, step.outcome.interruption.remainingOrders, step.outcome);
    }
  }

  function closeTransition(): void {
    if (step?.phase !== 'running') setStep(null);
  }

  return { step, start: prepareTransition, run: confirmTransition, close: closeTransition };
}
