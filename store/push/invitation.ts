import { notificationTexts as texts } from '@/constants/texts/notifications';
import { isRestored } from '../core/persistence';
import { toastShown } from '../toasts/slice';
import type { RootState, Thunk } from '../types';
import { pushChanged } from './slice';
import { setTopic } from './subscriptions';

/** Until she has made a choice about alert notifications, here or in the settings. */
export const selectIsAlertInvitationDue = ({ push }: RootState): boolean =>
  isRestored(push) && !push.isInvitationDismissed && !push.topics.includes('alerts');

export const dismissAlertInvitation = (): Thunk => (dispatch) =>
  void dispatch(pushChanged({ isInvitationDismissed: true }));

export const acceptAlertInvitation = (): Thunk<Promise<void>> => async (dispatch) => {
  const refusal = await dispatch(setTopic('alerts', true));
  dispatch(
    toastShown(refusal ? { text: texts.refusals[refusal], tone: 'warning' } : { text: texts.alertsOn, tone: 'good' }),
  );
};
