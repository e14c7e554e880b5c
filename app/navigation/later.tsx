import { createElement, useEffect, useState, type ReactElement } from 'react';
import { LoadState } from '@/components/ui/LoadState';
import { Scroll } from '@/components/ui/Scroll';
import { commonTexts } from '@/constants/texts/common';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { firstScreenShown, wokeUp } from '@/store/activity';
import { selectAreCachesRestored } from '@/store/rootReducer';
import type { LaterRouteName, RouteParams } from './routes';
import { Screen } from './Screen';

type LaterCode = typeof import('./laterCode');

let loaded: LaterCode | undefined;

// One chunk for all but the dashboard: Expo would put what several chunks share in front of the first screen.
function useLaterCode(): LaterCode | 'failed' | undefined {
  const [code, setCode] = useState<LaterCode | 'failed' | undefined>(loaded);
  const attempt = useAppSelector(
    ({ activity }) => activity.isFirstScreenUp && typeof code !== 'object' && activity.wakeUps,
  );
  useEffect(() => {
    if (attempt === false) return;
    import('./laterCode').then(
      (later) => setCode((loaded = later)),
      () => setCode('failed'),
    );
  }, [attempt]);
  return code;
}

export function LaterServices(): ReactElement | null {
  const code = useLaterCode();
  return typeof code === 'object' ? <code.Services /> : null;
}

export function LaterScreen({ route }: { route: { name: string; params?: object } }): ReactElement {
  const dispatch = useAppDispatch();
  const code = useLaterCode();
  const isRestored = useAppSelector(selectAreCachesRestored);
  useEffect(() => void dispatch(firstScreenShown()), [dispatch]);

  if (typeof code === 'object' && isRestored) {
    const { id = '', topic } = (route.params ?? {}) as RouteParams;
    return createElement(code.screens[route.name as LaterRouteName](), { id: String(id).toLowerCase(), topic });
  }
  return (
    <Screen title={commonTexts.loading}>
      <Scroll>
        <LoadState
          of={{
            checkedAt: null,
            problem: code === 'failed' ? 'unreachable' : null,
            refresh: async () => dispatch(wokeUp()),
          }}
        />
      </Scroll>
    </Screen>
  );
}
