import { commonTexts } from '@/constants/texts/common';
import { openOutside } from '@/lib/device/links';
import { isSafeLink } from '@/lib/rules/links/textLink';
import { useShowToast } from './useShowToast';

/** Opens a web, mail or phone link in the app that the phone has for it, and ignores any other. */
export function useOpenOutside(): (url: string) => Promise<void> {
  const showToast = useShowToast();
  return async (url) => {
    if (isSafeLink(url) && !(await openOutside(url))) showToast(commonTexts.noAppForLink, 'warning');
  };
}
