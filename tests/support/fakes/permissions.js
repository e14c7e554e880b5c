import { askFor, onPhoneReset, phone } from '../phone';

onPhoneReset(() => ({ neverAsksAgain: new Set() }));

export const askWithChoice = async (permission) => ({
  ...(await askFor(permission)),
  canAskAgain: !phone.neverAsksAgain.has(permission),
});
