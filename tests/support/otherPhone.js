import { closeApp, pass, reopenApp } from './app';
import { phone, resetPhone } from './phone';

/** Puts this phone down, uses a fresh one, and picks the first up again. The two share only Supabase. */
export const onAnotherPhone = (work) =>
  reopenApp({
    meanwhile: async () => {
      const first = { ...phone };
      resetPhone();
      await work();
      await pass(500);
      await closeApp();
      Object.assign(phone, first);
    },
  });
