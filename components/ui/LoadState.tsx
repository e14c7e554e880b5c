import type { ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import type { Loadable } from '@/hooks/useRead';
import { Button } from './Button';
import { FreshnessBanner, problemIcons } from './FreshnessBanner';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { Placeholder } from './Placeholder';

export type EmptyProps = { icon: IconName; title: string; help?: string };

type Props = {
  of: Loadable;
  /** Given when there is nothing to list. It shows only once the server has said so. */
  empty?: EmptyProps | false;
  failedTitle?: string;
  offlineHelp?: string;
};

export const Gone = (): ReactElement => <Notice icon="eye-off" title={commonTexts.gone} help={commonTexts.goneHelp} />;

/** Loading, failed, empty, gone and out of date, for every screen. Nothing at all when content is fresh. */
export function LoadState({ of, empty, failedTitle = commonTexts.couldNotLoad, offlineHelp }: Props): ReactElement {
  const { checkedAt, problem, refresh, isGone } = of;
  if (isGone) return <Gone />;
  if (checkedAt !== null) {
    return (
      <>
        {problem && <FreshnessBanner problem={problem} checkedAt={checkedAt} onRetry={refresh} />}
        {empty && <Notice {...empty} />}
      </>
    );
  }
  if (problem === null || problem === 'slow') return <Placeholder />;
  const help = (problem === 'offline' && offlineHelp) || commonTexts.problemHelp[problem];
  return (
    <Notice icon={problemIcons[problem]} tone="warning" title={failedTitle} help={help}>
      <Button label={commonTexts.retry} onPress={refresh} />
    </Notice>
  );
}
